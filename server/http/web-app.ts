import express, { type Router } from "express";

/** Serves the web export. The app's own addresses are `/` and everything under `/app`. */
export function serveWebApp(root: string): Router {
  const router = express.Router();
  router.get("/app{/*screen}", (req, _res, next) => {
    req.url = "/index.html";
    next();
  });
  router.use(express.static(root));
  return router;
}
