import type { RequestHandler } from "express";
import helmet from "helmet";

/** The app runs its own scripts only, and talks to its own server only. */
export function securityHeaders(isHttps: boolean): RequestHandler {
  const ownOrLocal = ["'self'", "blob:", "data:"];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ownOrLocal,
        fontSrc: ownOrLocal,
        connectSrc: ownOrLocal,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
}
