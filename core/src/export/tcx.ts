// The schema fixes the order of every element's children, and Garmin Connect enforces it.
import { strToU8 } from 'fflate';
import type { Activity, ActivityLap } from './activity';
import { AUTHOR } from './formats';
import type { Point } from './points';
import { TextBuffer } from './textBuffer';

// Some readers look for the prefix `ns3` itself, whatever namespace it stands for.
const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase \
xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" \
xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2" \
xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
`;

const VERSION = `<Version><VersionMajor>${AUTHOR.major}</VersionMajor>\
<VersionMinor>${AUTHOR.minor}</VersionMinor></Version>`;

const CREATOR = `<Creator xsi:type="Device_t"><Name>${AUTHOR.name}</Name>\
<UnitId>0</UnitId><ProductID>0</ProductID>${VERSION}</Creator>`;

const APPLICATION = `<Author xsi:type="Application_t"><Name>${AUTHOR.name}</Name>\
<Build>${VERSION}</Build><LangID>en</LangID><PartNumber>000-00000-00</PartNumber></Author>`;

const MAX_CALORIES = 0xffff;

const escapeXml = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Nothing at all when there is no content. */
const element = (name: string, content: string | number | null) =>
  content === null || content === '' ? '' : `<${name}>${content}</${name}>`;

const rounded = (value: number | null, steps = 1) =>
  value === null ? null : Math.round(value * steps) / steps;

/** Whole seconds and one `Z`. */
const isoTime = (time: number) => `${new Date(time * 1000).toISOString().slice(0, 19)}Z`;

/** `isoTime` for times that follow one another: the costly date is worked out once a minute. */
function isoTimesInOrder() {
  let minute = NaN;
  let upToSeconds = '';
  return (time: number) => {
    const second = time % 60;
    if (time - second !== minute) upToSeconds = isoTime((minute = time - second)).slice(0, 17);
    return `${upToSeconds}${second < 10 ? '0' : ''}${second}Z`;
  };
}

/** Adds a value between two tags, or nothing if it is missing. */
function tagged(open: string, close: string) {
  const [before, after] = [strToU8(open), strToU8(close)];
  return (xml: TextBuffer, value: string | number | null) => {
    if (value === null) return;
    xml.addEncoded(before, String(value));
    xml.addEncoded(after);
  };
}

const addTime = tagged('<Trackpoint><Time>', '</Time>');
const addDistance = tagged('<DistanceMeters>', '</DistanceMeters>');
const addHeartRate = tagged('<HeartRateBpm><Value>', '</Value></HeartRateBpm>');
const addCadence = tagged('<Cadence>', '</Cadence>');
const addSpeed = tagged('<ns3:Speed>', '</ns3:Speed>');
const addWatts = tagged('<ns3:Watts>', '</ns3:Watts>');
const EXTENSIONS_START = strToU8('<Extensions><ns3:TPX>');
const EXTENSIONS_END = strToU8('</ns3:TPX></Extensions>');
const POINT_END = strToU8('</Trackpoint>\n');

/** TCX has no mark for a pause; by convention a new Track begins after one. */
function addTracks(xml: TextBuffer, points: readonly Point[]) {
  const timeText = isoTimesInOrder();
  xml.add('\n<Track>\n');
  points.forEach((point, second) => {
    if (point.pauseBefore && second > 0) xml.add('</Track>\n<Track>\n');
    addTime(xml, timeText(point.time));
    addDistance(xml, point.distanceM);
    addHeartRate(xml, point.hrBpm);
    addCadence(xml, point.cadenceRpm);
    if ((point.speedMps ?? point.powerW) !== null) {
      xml.addEncoded(EXTENSIONS_START);
      addSpeed(xml, point.speedMps);
      addWatts(xml, point.powerW);
      xml.addEncoded(EXTENSIONS_END);
    }
    xml.addEncoded(POINT_END);
  });
  xml.add('</Track>\n');
}

function addLap(xml: TextBuffer, { points, totals, interval, ranOut }: ActivityLap) {
  // Distance and calories are required, so 0 stands for unknown.
  const calories = totals.calories ?? 0;
  const extensions = [
    element('ns3:AvgSpeed', rounded(totals.avgSpeedMps, 1000)),
    element('ns3:MaxBikeCadence', totals.maxCadence),
    element('ns3:AvgWatts', rounded(totals.avgPowerW)),
    element('ns3:MaxWatts', totals.maxPowerW),
  ];
  const figures = [
    element('TotalTimeSeconds', totals.durationSec),
    element('DistanceMeters', totals.distanceM ?? 0),
    element('MaximumSpeed', totals.maxSpeedMps),
    element('Calories', calories <= MAX_CALORIES ? calories : 0),
    element('AverageHeartRateBpm', element('Value', rounded(totals.avgHr))),
    element('MaximumHeartRateBpm', element('Value', totals.maxHr)),
    element('Intensity', interval?.kind === 'recovery' ? 'Resting' : 'Active'),
    element('Cadence', rounded(totals.avgCadence)),
    element('TriggerMethod', ranOut ? 'Time' : 'Manual'),
  ];
  xml.add(`<Lap StartTime="${isoTime(totals.startTime)}">\n${figures.join('')}`);
  addTracks(xml, points);
  xml.add(`${element('Extensions', element('ns3:LX', extensions.join('')))}</Lap>\n`);
}

export function writeTcx({ name, laps, totals }: Activity) {
  const xml = new TextBuffer();
  xml.add(`${OPENING}<Activities><Activity Sport="Biking">
${element('Id', isoTime(totals.startTime))}
`);
  for (const lap of laps) addLap(xml, lap);
  xml.add(`${element('Notes', escapeXml(name))}
${CREATOR}
</Activity></Activities>
${APPLICATION}
</TrainingCenterDatabase>
`);
  return xml.finish();
}
