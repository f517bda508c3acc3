import { memo, type ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-table";
import type { NotebookParams } from "@/app/notebook/screens";
import { InkContext } from "@/components/notebook/ink-layer";
import { PageBar } from "@/components/notebook/page-bar";
import {
  PageCanvas,
  type PageCanvasProps,
} from "@/components/notebook/page-canvas";
import { TextSheet } from "@/components/notebook/text-sheet";
import { ToolPanel } from "@/components/notebook/tool-panel";
import { Toolbar } from "@/components/notebook/toolbar";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { usePageContent } from "@/hooks/notebook/use-page-content";
import { usePageSession } from "@/hooks/notebook/use-page-session";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageContent } from "@/lib/notebook/page-content";

export function PageScreen({
  route,
}: ScreenProps<NotebookParams, "Page">): ReactElement {
  const { pageId, questionId, paper } = route.params;
  const content = usePageContent(pageId, paper === "blank");
  return content ? (
    <OpenPage key={pageId} content={content} questionId={questionId} />
  ) : (
    <NoPage isAbsent={content === null} />
  );
}

function OpenPage({
  content,
  questionId,
}: {
  content: PageContent;
  questionId: string | undefined;
}): ReactElement {
  const { session, tool, questions } = usePageSession(content, questionId);
  const { page, layers, textBoxes, notes } = content;
  return (
    <InkContext value={layers}>
      <Desk {...{ session, tool, page, questions, textBoxes, notes }} />
    </InkContext>
  );
}

const Desk = memo(function Desk(props: PageCanvasProps): ReactElement {
  const { session, tool, page, questions } = props;
  return (
    <Screen
      scroll={false}
      className="max-w-full"
      header={<PageBar page={page} editor={session.editor} />}
    >
      <Toolbar session={session} />
      <PageCanvas {...props} />
      <ToolPanel
        session={session}
        tool={tool}
        page={page}
        questions={questions}
      />
      <TextSheet typist={session.typist} />
    </Screen>
  );
});

function NoPage({ isAbsent }: { isAbsent: boolean }): ReactElement {
  const { t } = useTranslation("notebook");
  const hasArrived = useHasArrived("listsReady");
  return (
    <Screen header={<TopBar title={t("page.title")} />}>
      {isAbsent && hasArrived ? (
        <EmptyState
          icon="description"
          title={t("page.gone")}
          message={t("page.goneHint")}
        />
      ) : (
        <Skeleton className="grow rounded-2xl" />
      )}
    </Screen>
  );
}
