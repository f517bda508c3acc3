// Schemas take Zod from here. It is slow to start, so what Home needs lives in files without any.
export { z } from "zod";
