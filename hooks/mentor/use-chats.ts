import { useAccount } from "@/hooks/sync/use-account";
import { Chats } from "@/lib/mentor/chats";
import type { Account } from "@/lib/sync/account";

const byAccount = new WeakMap<Account, Chats>();

function chatsOf(account: Account): Chats {
  const chats = byAccount.get(account) ?? new Chats(account);
  byAccount.set(account, chats);
  return chats;
}

export function useChats(): Chats {
  return chatsOf(useAccount());
}
