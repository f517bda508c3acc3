import type { DestinationStream } from "pino";

/** The server's log in plain words, without the line for each request. */
export const consoleLog: DestinationStream = {
  write(line) {
    const { msg, err } = JSON.parse(line);
    if (msg === "request") return;
    if (err) console.error(msg, err);
    else console.log(msg);
  },
};
