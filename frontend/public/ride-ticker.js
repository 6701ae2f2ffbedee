// A worker that wakes the ride while the page's own timers are throttled.
setInterval(() => postMessage(null), 250);
