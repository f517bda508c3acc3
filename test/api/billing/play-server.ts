import { generateKeyPairSync, randomUUID } from "node:crypto";
import { createServer } from "node:http";
import express from "express";
import { jwtVerify } from "jose";
import { drain, listen } from "@/server/http/listen";

/** Google's token endpoint and the Play Developer API's two calls, as its reference describes them. */
export async function startPlayServer() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", {
    modulusLength: 2048,
  });
  const subscriptions = new Map<string, Record<string, unknown>>();
  const state = { isDown: false, reads: [] as string[] };
  const accessToken = randomUUID();
  const app = express();
  const http = createServer(app);
  const url = await listen(http, "127.0.0.1", 0);
  const serviceAccount = {
    client_email: "billing@example.com",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: `${url}/token`,
  };

  app.post("/token", express.urlencoded(), async (req, res) => {
    await jwtVerify(req.body.assertion, publicKey, {
      issuer: serviceAccount.client_email,
      audience: serviceAccount.token_uri,
    });
    res.json({ access_token: accessToken, expires_in: 3600 });
  });
  app.use((req, res, next) => {
    if (state.isDown) res.sendStatus(503);
    else if (req.headers.authorization !== `Bearer ${accessToken}`)
      res.sendStatus(401);
    else next();
  });
  const purchases = "/androidpublisher/v3/applications/app.sorudas/purchases";
  app.get(
    `${purchases}/subscriptionsv2/tokens/:token`,
    ({ params: { token } }, res) => {
      state.reads.push(token);
      res
        .status(subscriptions.has(token) ? 200 : 410)
        .json(subscriptions.get(token));
    },
  );
  app.post<{ token: string }>(
    `${purchases}/subscriptions/premium/tokens/:token\\:acknowledge`,
    ({ params: { token } }, res) => {
      subscriptions.get(token)!.acknowledgementState =
        "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
      res.sendStatus(204);
    },
  );

  return {
    url,
    serviceAccount,
    subscriptions,
    state,
    close: () => drain(http),
  };
}
