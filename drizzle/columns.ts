/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these. */
import { customType, timestamp } from "drizzle-orm/pg-core";

export function instant(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (value) =>
    Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});
