import type { ReactElement } from "react";
import { useStore } from "zustand";
import { placeOver } from "@/components/notebook/placement";
import { View } from "@/components/ui/view";
import type { PageSession } from "@/lib/notebook/page-session";
import { boundsOf } from "@/shared/notebook/stroke";

export function SelectionFrame({
  session,
  scale,
}: {
  session: PageSession;
  scale: number;
}): ReactElement | null {
  const selection = useStore(session.state, (state) => state.selection);
  if (selection.length === 0) return null;
  return (
    <View
      className="rounded-lg border-[1.5px] border-dashed border-brand bg-brand/10"
      style={placeOver(boundsOf(selection), scale, 8)}
    />
  );
}
