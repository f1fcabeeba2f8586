import type { FailureCode } from '../../api/errors';
import type { CreateUpdateRequest, FlagReason } from '../../api/generated';
import type { ReportDetails, ReportLocation } from '../../types/draft';
import type { LocalMedia } from '../../types/media';

export type ReportAction = {
  kind: 'report';
  reportId: string;
  media: LocalMedia[];
  location: ReportLocation;
  details: ReportDetails;
};

/** `reportTitle` names the item in My Reports while it is unsent. */
type ReportReference = { reportId: string; reportTitle: string };

export type UpdateAction = ReportReference & {
  kind: 'update';
  updateId: string;
  updateKind: CreateUpdateRequest['kind'];
  text: string;
  photo: LocalMedia | null;
};

type ReactionAction = ReportReference & {
  kind: 'confirm' | 'follow' | 'unfollow';
};

type FlagAction = ReportReference & {
  kind: 'flag';
  /** Null if the report itself is flagged. */
  updateId: string | null;
  reason: FlagReason;
};

export type OutboxAction =
  | ReportAction
  | UpdateAction
  | ReactionAction
  | FlagAction;

export type OutboxItem = {
  localId: string;
  userId: string;
  action: OutboxAction;
  state: 'queued' | 'uploading' | 'failed';
  /** Failed attempts since the item was queued or retried manually. */
  attempts: number;
  lastError: FailureCode | null;
  /** Epoch milliseconds. Stored, because timers stop in the background. */
  nextAttemptAt: number;
  /** True if a 429 set `nextAttemptAt`, which reconnecting must not shorten. */
  isRateLimited: boolean;
  /** True if the server may have applied the action. */
  wasSent: boolean;
};
