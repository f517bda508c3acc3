import { APIConnectionTimeoutError, APIError } from "openai";
import { type Address, connect } from "@/server/mentor/model/endpoint";
import {
  type Host,
  type HostState,
  pause,
  reasonOf,
} from "@/server/mentor/model/host";
import { SetupError } from "@/server/setup-error";

const RECHECK_READY_MS = 15_000;
const RECHECK_DOWN_MS = 1000;

function stateAfter(error: unknown): HostState {
  const status = error instanceof APIError ? error.status : undefined;
  if (status === 503) return { status: "loading" };
  if (error instanceof SetupError) {
    return { status: "unavailable", problem: error.message };
  }
  const problem =
    status === 401 || status === 403
      ? "The server at MENTOR_URL refused our key. Set MENTOR_API_KEY."
      : `No model server answers at MENTOR_URL (${reasonOf(error).slice(0, 200)}). Start it, or correct the setting.`;
  return { status: "unavailable", problem };
}

/** A server that the operator runs. */
export function remoteHost(address: Address): Host {
  return async (report, signal) => {
    let state: HostState = { status: "loading" };
    while (!signal.aborted) {
      try {
        state = { status: "ready", endpoint: await connect(address, signal) };
      } catch (error) {
        // A busy engine is slow to answer probes, and still takes questions.
        const isBusy: boolean =
          state.status === "ready" &&
          error instanceof APIConnectionTimeoutError;
        if (!isBusy) state = stateAfter(error);
      }
      report(state);
      await pause(
        state.status === "ready" ? RECHECK_READY_MS : RECHECK_DOWN_MS,
        signal,
      );
    }
  };
}
