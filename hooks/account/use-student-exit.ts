import { useAccount } from "@/hooks/sync/use-account";
import { useTranslation } from "@/hooks/ui/use-translation";
import { confirm } from "@/lib/feedback/confirm";
import { deleteAccount, signOut } from "@/lib/session/actions";

interface StudentExit {
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function useStudentExit(): StudentExit {
  const { t } = useTranslation("account");
  const account = useAccount();

  async function mayLeave(): Promise<boolean> {
    if (account.status.getState().pending > 0) await account.sync.run();
    const count = account.status.getState().pending;
    return (
      count === 0 ||
      confirm({
        title: t("signOut.unsyncedTitle"),
        message: t("signOut.unsynced", { count }),
        confirmLabel: t("signOut.anyway"),
      })
    );
  }

  return {
    async signOut() {
      if (await mayLeave()) await signOut();
    },
    deleteAccount: () => deleteAccount(() => account.wipe()),
  };
}
