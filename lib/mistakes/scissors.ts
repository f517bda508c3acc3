import { newId } from "@/lib/ids";
import { cutImage } from "@/lib/media/cut-image";
import type { Scissors } from "@/lib/mistakes/cut";
import { cutInk } from "@/lib/mistakes/cut-ink";

export const scissors: Scissors = { cutImage, cutInk, newId };
