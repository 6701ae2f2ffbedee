// A worker that wakes the ride while the page's own timers are throttled. It is told how often.
let timer;
onmessage = ({ data: periodMs }) => {
  clearInterval(timer);
  timer = setInterval(() => postMessage(null), periodMs);
};
