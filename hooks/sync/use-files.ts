import { useAccount } from "@/hooks/sync/use-account";
import type { DeviceFiles } from "@/lib/files/device-files";

export function useFiles(): DeviceFiles {
  return useAccount().files;
}
