// The schema fixes the order of every element's children, and Garmin Connect enforces it.
import { strToU8 } from 'fflate';
import type { Activity, ActivityLap } from './activity';
import { AUTHOR } from './formats';
import type { Point } from './points';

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

function trackpoint({ time, distanceM, hrBpm, cadenceRpm, speedMps, powerW }: Point) {
  const extensions = element('ns3:Speed', speedMps) + element('ns3:Watts', powerW);
  return element(
    'Trackpoint',
    element('Time', isoTime(time)) +
      element('DistanceMeters', distanceM) +
      element('HeartRateBpm', element('Value', hrBpm)) +
      element('Cadence', cadenceRpm) +
      element('Extensions', element('ns3:TPX', extensions)),
  );
}

/** TCX has no mark for a pause; by convention a new Track begins after one. */
function tracks(points: readonly Point[]) {
  const lines = points.map((point, second) =>
    point.pauseBefore && second > 0 ? `</Track>\n<Track>\n${trackpoint(point)}` : trackpoint(point),
  );
  return `\n<Track>\n${lines.join('\n')}\n</Track>\n`;
}

function lap({ points, totals, interval, ranOut }: ActivityLap) {
  // Distance and calories are required, so 0 stands for unknown.
  const calories = totals.calories ?? 0;
  const extensions = [
    element('ns3:AvgSpeed', rounded(totals.avgSpeedMps, 1000)),
    element('ns3:MaxBikeCadence', totals.maxCadence),
    element('ns3:AvgWatts', rounded(totals.avgPowerW)),
    element('ns3:MaxWatts', totals.maxPowerW),
  ];
  const children = [
    element('TotalTimeSeconds', totals.durationSec),
    element('DistanceMeters', totals.distanceM ?? 0),
    element('MaximumSpeed', totals.maxSpeedMps),
    element('Calories', calories <= MAX_CALORIES ? calories : 0),
    element('AverageHeartRateBpm', element('Value', rounded(totals.avgHr))),
    element('MaximumHeartRateBpm', element('Value', totals.maxHr)),
    element('Intensity', interval?.kind === 'recovery' ? 'Resting' : 'Active'),
    element('Cadence', rounded(totals.avgCadence)),
    element('TriggerMethod', ranOut ? 'Time' : 'Manual'),
    tracks(points),
    element('Extensions', element('ns3:LX', extensions.join(''))),
  ];
  return `<Lap StartTime="${isoTime(totals.startTime)}">\n${children.join('')}\n</Lap>\n`;
}

export const writeTcx = ({ name, laps, totals }: Activity) =>
  strToU8(`${OPENING}<Activities><Activity Sport="Biking">
${element('Id', isoTime(totals.startTime))}
${laps.map(lap).join('')}${element('Notes', escapeXml(name))}
${CREATOR}
</Activity></Activities>
${APPLICATION}
</TrainingCenterDatabase>
`);
