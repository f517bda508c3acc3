import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { accountScreens } from "@/app/account/screens";
import { Flow } from "@/app/navigation/flow";
import { StudentRoot } from "@/app/navigation/student-root";
import { parentScreens } from "@/app/parents/screens";
import { createQueryClient } from "@/lib/api/query-client";
import { resetLinkStore } from "@/lib/session/reset-link";
import { sessionStore } from "@/lib/session/session";
import type { User } from "@/shared/auth/routes";

const {
  SignIn,
  ForgotPassword,
  NewPassword,
  Role,
  ParentProfile,
  Privacy,
  Terms,
} = accountScreens;
const flows = {
  visitor: { SignIn, ForgotPassword, Privacy, Terms },
  reset: { NewPassword },
  newcomer: { Role },
  parent: {
    ParentPanel: parentScreens.ParentPanel,
    ParentProfile,
    Privacy,
    Terms,
  },
};

export function Root(): ReactElement {
  const user = useStore(sessionStore, ({ account }) => account?.user);
  // The key drops everything in memory when the account changes.
  return <UserRoot key={user?.id} user={user} />;
}

function UserRoot({ user }: { user?: User }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const resetting = useStore(
    resetLinkStore,
    ({ token }) => token !== undefined,
  );
  const who = resetting
    ? "reset"
    : user
      ? (user.role ?? "newcomer")
      : "visitor";
  return (
    <QueryClientProvider client={queryClient}>
      {who === "student" ? (
        user && <StudentRoot userId={user.id} />
      ) : (
        <Flow key={who} screens={flows[who]} />
      )}
    </QueryClientProvider>
  );
}
