import { useEffect, useState } from "react";

/** Whether a row has shown this item for a while. One that is only scrolled past can skip its picture. */
export function useHasLingered(itemId: string, ms: number): boolean {
  const [lingeredOn, setLingeredOn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setLingeredOn(itemId), ms);
    return () => clearTimeout(timer);
  }, [itemId, ms]);
  return lingeredOn === itemId;
}
