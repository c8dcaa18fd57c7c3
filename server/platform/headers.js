import helmet from '@fastify/helmet';

/** Helmet's full set, for whatever a browser shows as a page. */
export function protectPages(scope) {
  const { mapboxToken, mapboxUrl, sentryDsn } = scope.settings;
  const originOf = (url) => (url ? [new URL(url).origin] : []);
  return scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...originOf(mapboxToken && mapboxUrl)],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...originOf(sentryDsn)],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Provider sign-in opens a window that has to answer the app.
    crossOriginOpenerPolicy: false,
  });
}

/** Replies say who is out and how near, so nothing may cache them unless a route says so. */
export function protectReplies(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
}
