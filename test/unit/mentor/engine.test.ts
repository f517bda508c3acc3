import { execFileSync, spawn } from "node:child_process";
import { createHash, randomBytes } from "node:crypto";
import { getEventListeners, once } from "node:events";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import type { AddressInfo } from "node:net";
import { dirname, join } from "node:path";
import express from "express";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { download, pathOf } from "@/server/mentor/engine/download";
import { localHost } from "@/server/mentor/engine/local-host";
import type { Pins } from "@/server/mentor/engine/pins";
import type { HostState } from "@/server/mentor/model/host";
import { mentorSettingsSchema } from "@/server/mentor/settings";
import { scratchFolder } from "@/test/support/scratch-folder";

const patiently = { timeout: 40_000 };
const never = new AbortController().signal;
const root = scratchFolder({
  "model.gguf": randomBytes(400_000),
  "mmproj.gguf": randomBytes(100_000),
});
const newFolder = () => mkdtempSync(join(root, "models-"));

const fetched: string[] = [];
const hub = express()
  .use(({ path, headers }, _response, next) => {
    fetched.push(`${path} ${headers.range ?? "whole"}`);
    next();
  })
  .get("/cut/model.gguf", (_request, response) => {
    response.set("content-length", "400000");
    response.write(
      readFileSync(join(root, "model.gguf")).subarray(0, 150_000),
      () => response.socket?.end(),
    );
  })
  .get("/patchy/model.gguf", (request, response) => {
    const start = Number(/\d+/.exec(request.headers.range ?? "0"));
    response
      .status(start ? 206 : 200)
      .set("content-length", String(400_000 - start));
    response.write(
      readFileSync(join(root, "model.gguf")).subarray(start, start + 50_000),
      () => setTimeout(() => response.socket?.end(), 100),
    );
  })
  .get("/moved/model.gguf", (_request, response) =>
    response.redirect("/model.gguf"),
  )
  .use("/no-ranges", express.static(root, { acceptRanges: false }))
  .use(express.static(root))
  .listen(0, "127.0.0.1");
await once(hub, "listening");
afterAll(() => void hub.close());

function pin(name: string, path = name) {
  const content = readFileSync(join(root, name));
  return {
    url: `http://127.0.0.1:${(hub.address() as AddressInfo).port}/${path}`,
    bytes: content.length,
    sha256: createHash("sha256").update(content).digest("hex"),
  };
}

/** An archive laid out as llama.cpp's releases are. */
function engineArchive(name: string, script: string) {
  mkdirSync(join(root, name));
  writeFileSync(
    join(root, name, "llama-server"),
    `#!${process.execPath}\n${script}`,
    { mode: 0o755 },
  );
  execFileSync("tar", ["-czf", `${name}.tar.gz`, name], { cwd: root });
  return pin(`${name}.tar.gz`);
}

const pins: Pins = {
  model: pin("model.gguf"),
  projector: pin("mmproj.gguf"),
  // It names its model by its process id.
  engine: engineArchive(
    "llama-b1",
    `const port = process.argv[process.argv.indexOf("--port") + 1];
    if (!process.argv.includes("--version")) require("http").createServer((request, response) => {
      const isAllowed = request.headers.authorization === "Bearer " + process.env.LLAMA_API_KEY;
      response.writeHead(isAllowed ? 200 : 401, { "content-type": "application/json" });
      response.end(JSON.stringify({ data: [{ id: String(process.pid) }] }));
    }).listen(port, "127.0.0.1");`,
  ),
};

describe("a download", () => {
  const model = readFileSync(join(root, "model.gguf"));

  test.each([
    ["moved/model.gguf", 150_000],
    ["no-ranges/model.gguf", 150_000],
    ["model.gguf", 400_000],
  ])("from %s completes a part of %i bytes", async (path, kept) => {
    const folder = newFolder();
    const target = pathOf(pins.model, folder);
    mkdirSync(dirname(target));
    writeFileSync(`${target}.part`, model.subarray(0, kept));
    await download(pin("model.gguf", path), folder, never, () => {});
    expect(fetched.at(-1)).toContain(`model.gguf bytes=${kept}-`);
    expect(readFileSync(target).equals(model)).toBe(true);
  });

  test("that is cut leaves no model, and the next try finishes it", async () => {
    const folder = newFolder();
    await expect(
      download(pin("model.gguf", "cut/model.gguf"), folder, never, () => {}),
    ).rejects.toThrow();
    expect(existsSync(pathOf(pins.model, folder))).toBe(false);
    const path = await download(pins.model, folder, never, () => {});
    expect(readFileSync(path).equals(model)).toBe(true);
  });

  test("is left to one of two servers that share a folder", async () => {
    const folder = newFolder();
    fetched.length = 0;
    await Promise.allSettled(
      [1, 2].map(() => download(pins.model, folder, never, () => {})),
    );
    expect(fetched).toEqual(["/model.gguf whole"]);
    expect(readFileSync(pathOf(pins.model, folder)).equals(model)).toBe(true);
  });

  test("with the wrong checksum is thrown away", async () => {
    const folder = newFolder();
    const wrong = { ...pins.model, sha256: pins.projector.sha256 };
    await expect(download(wrong, folder, never, () => {})).rejects.toThrow(
      "checksum",
    );
    expect(
      [pathOf(wrong, folder), `${pathOf(wrong, folder)}.part`].some(existsSync),
    ).toBe(false);
  });
});

describe.skipIf(process.platform === "win32")("the local engine", () => {
  function start(
    settings: object,
    changes: Partial<Pins> = {},
    folder = newFolder(),
  ) {
    const states: HostState[] = [];
    const closing = new AbortController();
    const hosting = localHost({
      settings: mentorSettingsSchema.parse(settings),
      env: { PATH: folder },
      folder,
      pins: { ...pins, ...changes },
    })((state) => states.push(state), closing.signal);
    const stop = () => (closing.abort(), hosting);
    onTestFinished(stop);
    fetched.length = 0;
    const pids = () =>
      states.flatMap((state) =>
        state.status === "ready" ? Number(state.endpoint.model) : [],
      );
    const problem = () =>
      states.find((state) => state.status === "unavailable")?.problem;
    return {
      states,
      pids,
      problem,
      stop,
      folder,
      hosting,
      signal: closing.signal,
    };
  }

  test("is fetched once with progress, restarted when it dies, and ended with the server", async () => {
    const { states, pids, stop, folder } = start({});
    await expect.poll(pids, patiently).toHaveLength(1);
    const progress = states.flatMap((state) =>
      state.status === "downloading" ? state.progress : [],
    );
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress).toEqual(expect.arrayContaining([0, 0.8, 1]));

    process.kill(pids()[0]!, "SIGKILL");
    await expect.poll(pids, patiently).toHaveLength(2);
    await stop();
    expect(() => process.kill(pids()[1]!, 0)).toThrow("ESRCH");

    const again = start({ MENTOR_DOWNLOAD: "off" }, {}, folder);
    await expect.poll(again.pids, patiently).toHaveLength(1);
    expect(fetched).toEqual([]);
  });

  test("that does not run is found out before the model is fetched", async () => {
    const engine = engineArchive(
      "broken",
      `console.error("libgomp.so.1 is missing"); process.exitCode = 127;`,
    );
    await expect
      .poll(start({}, { engine }).problem, patiently)
      .toMatch(/libgomp.*MENTOR_BIN/s);
    expect(fetched).toEqual(["/broken.tar.gz whole"]);
  });

  test("says how to fix a model that cannot be had", async () => {
    const { problem } = start({}, { model: pin("model.gguf", "gone.gguf") });
    await expect
      .poll(problem, patiently)
      .toMatch(/HTTP 404.*MENTOR_MODEL.*MENTOR_URL/);
  });

  test("is not held up longer each time a download is cut", async () => {
    const { pids } = start(
      {},
      { model: pin("model.gguf", "patchy/model.gguf") },
    );
    await expect.poll(pids, patiently).toHaveLength(1);
  });

  test("does not fetch a model with the wrong checksum again and again", async () => {
    const model = { ...pins.model, sha256: pins.projector.sha256 };
    const { hosting, problem } = start({}, { model });
    await hosting;
    expect(problem()).toMatch(/checksum is wrong.*restart.*MENTOR_MODEL/);
    expect(fetched).toEqual(["/llama-b1.tar.gz whole", "/model.gguf whole"]);
  });

  test("fetches nothing with MENTOR_DOWNLOAD off", async () => {
    await expect
      .poll(start({ MENTOR_DOWNLOAD: "off" }).problem, patiently)
      .toContain("MENTOR_DOWNLOAD is off");
    expect(fetched).toEqual([]);
  });

  test("keeps nothing from the tries that failed", async () => {
    const { states, signal } = start({ MENTOR_DOWNLOAD: "off" });
    await expect.poll(() => states.length, patiently).toBeGreaterThan(2);
    expect(getEventListeners(signal, "abort").length).toBeLessThanOrEqual(1);
  });

  test("does not outlive a server that is killed outright", async () => {
    const files = {
      binary: join(root, "llama-b1/llama-server"),
      model: "model.gguf",
    };
    const script = `import { startEngine } from "./server/mentor/engine/process.ts";
      const engine = await startEngine(${JSON.stringify(files)}, { settings: {}, env: {} });
      console.log(engine.address.url);`;
    const server = spawn(process.execPath, [
      "--import=tsx",
      "--input-type=module",
      "--eval",
      script,
    ]);
    onTestFinished(() => void server.kill("SIGKILL"));
    const url = String(await once(server.stdout, "data"));
    const answers = () => fetch(url).then(Boolean, () => false);
    await expect.poll(answers, patiently).toBe(true);
    server.kill("SIGKILL");
    await expect.poll(answers, patiently).toBe(false);
  });
});
