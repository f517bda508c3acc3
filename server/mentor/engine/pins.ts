export interface Pin {
  url: string;
  sha256: string;
}

export interface SizedPin extends Pin {
  bytes: number;
}

/** The exact files that are fetched when the settings name none. */
export interface Pins {
  /** Absent on a platform that llama.cpp publishes no build for. */
  engine?: Pin;
  model: SizedPin;
  projector: SizedPin;
}

const ENGINE_TAG = "b11669";
const MODEL_ROOT =
  "https://huggingface.co/unsloth/Qwen3.5-4B-GGUF/resolve/e87f176479d0855a907a41277aca2f8ee7a09523";

function build(name: string, sha256: string): Pin {
  return {
    url: `https://github.com/ggml-org/llama.cpp/releases/download/${ENGINE_TAG}/llama-${ENGINE_TAG}-bin-${name}`,
    sha256,
  };
}

const engineBuilds: Record<string, Pin> = {
  "linux-x64": build(
    "ubuntu-x64.tar.gz",
    "cf07c1c112d709bd67e522017471de57ed0ec8bea031d732c5422351c07f65ac",
  ),
  "linux-arm64": build(
    "ubuntu-arm64.tar.gz",
    "9ac6fda2058d35677608a06f751a50122ddfa4ce0ddb7f084466b8e79b6d4a99",
  ),
  "darwin-arm64": build(
    "macos-arm64.tar.gz",
    "dbed55493d72bc1ba2babc8770d669c2289b5bc4ee9fb2a4dfc158d45b7d13fd",
  ),
  "darwin-x64": build(
    "macos-x64.tar.gz",
    "cab28238d78158109b48deb27b05d50e0dcef56275d2e76da9ca8281526c7532",
  ),
  "win32-x64": build(
    "win-cpu-x64.zip",
    "37b3efcf962847ca869745fd4ccf7f5e7e8dacfeff9fa3523b4ca8cdc66d632b",
  ),
};

export const defaultPins: Pins = {
  engine: engineBuilds[`${process.platform}-${process.arch}`],
  model: {
    url: `${MODEL_ROOT}/Qwen3.5-4B-Q4_K_M.gguf`,
    bytes: 2_740_937_888,
    sha256: "00fe7986ff5f6b463e62455821146049db6f9313603938a70800d1fb69ef11a4",
  },
  projector: {
    url: `${MODEL_ROOT}/mmproj-F16.gguf`,
    bytes: 672_423_616,
    sha256: "cd88edcf8d031894960bb0c9c5b9b7e1fea6ebee02b9f7ce925a00d12891f864",
  },
};
