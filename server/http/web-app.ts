import express, { type Router } from "express";
import servePrecompressed from "express-static-gzip";

const contentHash = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web export. The app's own addresses are `/` and everything under `/app`. */
export function serveWebApp(root: string): Router {
  const router = express.Router();
  router.get("/app{/*screen}", (req, _res, next) => {
    req.url = "/index.html";
    next();
  });
  router.use(
    servePrecompressed(root, {
      enableBrotli: true,
      orderPreference: ["br"],
      serveStatic: {
        setHeaders: (res, path) =>
          res.setHeader(
            "Cache-Control",
            contentHash.test(path)
              ? "public, max-age=31536000, immutable"
              : "no-cache",
          ),
      },
    }),
  );
  return router;
}
