import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { shallow } from "zustand/shallow";
import { TaskFollowUp } from "@/components/plan/task-follow-up";
import { TaskLabel } from "@/components/plan/task-label";
import { taskLook } from "@/components/plan/task-look";
import { CheckMark } from "@/components/ui/check-mark";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useMistakeShare } from "@/hooks/plan/use-mistake-share";
import { useStore } from "@/hooks/sync/use-store";
import { useColors } from "@/hooks/ui/use-colors";
import { useTranslation } from "@/hooks/ui/use-translation";
import { tickTask } from "@/lib/study/log";
import type { AgendaTask } from "@/shared/plan/agenda";
import { activityOf } from "@/shared/plan/task";

interface TaskProps {
  task: AgendaTask;
}

const ROW = "min-h-16 flex-row items-center gap-3 py-3 pl-4";

/** One of today's tasks. */
export const TaskRow = memo(
  function TaskRow({ task }: TaskProps): ReactElement {
    return activityOf(task) === "mistakes" ? (
      <MistakesRow task={task} />
    ) : (
      <TickableRow task={task} />
    );
  },
  (before, after) => shallow(before.task, after.task),
);

/** A task of another day, which can only be read. */
export function TaskPreview({ task }: TaskProps): ReactElement {
  const { t } = useTranslation("study");
  const colors = useColors();
  const look = taskLook(task, t);
  return (
    <View accessible className={`${ROW} pr-4`}>
      {task.done ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <View
          className="w-1 self-stretch rounded-full"
          style={{ backgroundColor: colors[look.tone] }}
        />
      )}
      <TaskLabel look={look} minutes={task.minutes} done={task.done} />
    </View>
  );
}

function TickableRow({ task }: TaskProps): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  const store = useStore();
  const { id, topicId, kind, minutes, covers, done } = task;
  const look = taskLook(task, t);
  return (
    <View>
      <View className="flex-row items-center pr-1">
        <Touchable
          role="checkbox"
          aria-checked={done}
          feedback={done ? "tap" : "success"}
          className={`${ROW} flex-1`}
          onPress={() =>
            void (done
              ? store.remove("studyLog", id)
              : tickTask(store, task, new Date()))
          }
        >
          <CheckMark checked={done} />
          <TaskLabel look={look} minutes={minutes} done={done} />
        </Touchable>
        <IconButton
          icon="auto-awesome"
          color={done ? "muted" : "primary"}
          label={t("task.ask", { name: look.title })}
          onPress={() =>
            navigation.navigate("Conversation", {
              about: { type: "task", topicId, kind, minutes, covers },
            })
          }
        />
      </View>
      <TaskFollowUp task={task} />
    </View>
  );
}

/** It is ticked by solving the questions, so it opens them. */
function MistakesRow({ task }: TaskProps): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  const share = useMistakeShare(task.date);
  const look = taskLook(task, t);
  const detail =
    share &&
    (task.done
      ? t("week.questions", { count: share.total - share.left })
      : t("task.questions", { count: share.left }));
  return (
    <Touchable
      className={`${ROW} pr-3.5`}
      onPress={() => navigation.navigate("SolveAgain", {})}
    >
      <CheckMark checked={task.done} />
      <TaskLabel
        look={{ ...look, detail: detail ?? look.detail }}
        minutes={task.minutes}
        done={task.done}
      />
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
