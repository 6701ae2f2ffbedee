import helmet from 'helmet';

export const securityHeaders = (publicUrl: string) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // No upgrade-insecure-requests: it would break the app over plain HTTP on a home network.
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // The ride's ticker is a blob worker. The share graphic and the sounds are made in the page.
        workerSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    // Browsers report these two as errors over plain HTTP, and the app needs neither.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

const loadsNothing = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };

/** An API reply loads nothing, and the page's long policy would be a seventh of a quiet sync. */
export const apiPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: loadsNothing,
});

/** For the one page that the API itself serves. */
export const confirmationPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: { ...loadsNothing, styleSrc: ["'unsafe-inline'"] },
});
