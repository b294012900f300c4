const MODES = ['normal', 'slow', '500', 'offline'];

// Keyed by the first path segment.
const ROUTE_NAMES = {
  health: 'health',
  manifest: 'manifest',
  files: 'files',
  places: 'reviews',
  reviews: 'reviews',
  forecast: 'forecast',
  forecasts: 'forecast',
  ad: 'ad',
};

const getRouteName = request => ROUTE_NAMES[request.path.split('/')[1]];

function requireOneOf(parameterName, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(
      `${parameterName} must be one of ${[...new Set(allowedValues)].join(', ')}, actual ${value}`,
    );
  }
}

/** The switches for slow, 500 and offline, and the middleware that applies them. */
function createModeSwitch({slowDelayMs}) {
  const modesByRouteName = new Map();

  return {
    /** Without `routeName`, it sets the mode of every route. */
    setMode(mode, routeName) {
      const allRouteNames = Object.values(ROUTE_NAMES);
      const routeNames = routeName === undefined ? allRouteNames : [routeName];
      requireOneOf('mode', mode, MODES);
      for (const name of routeNames) {
        requireOneOf('routeName', name, allRouteNames);
        modesByRouteName.set(name, mode);
      }
    },

    applyMode(request, response, next) {
      const mode = modesByRouteName.get(getRouteName(request));
      if (mode === 'offline') {
        request.socket.destroy();
      } else if (mode === '500') {
        response
          .status(500)
          .json({code: 'internal_error', message: 'mode=500 is set'});
      } else if (mode === 'slow') {
        const timerId = setTimeout(next, slowDelayMs);
        response.on('close', () => clearTimeout(timerId));
      } else {
        next();
      }
    },
  };
}

module.exports = {createModeSwitch, getRouteName};
