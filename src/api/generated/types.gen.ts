// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type Webhooks = DescribeRealtimeMessagesrealtimePostWebhookRequest;

/**
 * AccountExport
 */
export type AccountExport = {
    /**
     * Exportedat
     */
    exportedAt: string;
    account: UserResponse;
    /**
     * Sessions
     */
    sessions: Array<ExportedSession>;
    /**
     * Coderequests
     */
    codeRequests: Array<ExportedCodeRequest>;
    /**
     * Limitusages
     */
    limitUsages: Array<ExportedLimitUsage>;
    /**
     * Reports
     */
    reports: Array<ExportedReport>;
    /**
     * Updates
     */
    updates: Array<ExportedUpdate>;
    /**
     * Media
     */
    media: Array<ExportedMedia>;
    /**
     * Confirmations
     */
    confirmations: Array<ExportedReaction>;
    /**
     * Follows
     */
    follows: Array<ExportedReaction>;
    /**
     * Blocks
     */
    blocks: Array<ExportedBlock>;
    alerts: AlertDataExport;
    moderation: ModerationDataExport;
};

/**
 * ActionLogEntry
 */
export type ActionLogEntry = {
    targetType: TargetType;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Targetid
     *
     * Null if the target or its author is deleted.
     */
    targetId: string | null;
    /**
     * Reportid
     *
     * Null if `targetId` is null.
     */
    reportId: string | null;
    /**
     * Text
     *
     * The report's title or the update's text.
     */
    text: string | null;
    kind: ModerationActionKind;
    /**
     * Moderatorname
     *
     * Null if the moderator's account is deleted.
     */
    moderatorName: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Id
     */
    id: number;
};

/**
 * ActionLogPage
 */
export type ActionLogPage = {
    /**
     * Items
     */
    items: Array<ActionLogEntry>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * ActionSummary
 */
export type ActionSummary = {
    kind: ModerationActionKind;
    /**
     * Moderatorname
     *
     * Null if the moderator's account is deleted.
     */
    moderatorName: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * AlertDataExport
 */
export type AlertDataExport = {
    preferences: AlertPreferencesResponse;
    /**
     * Pushtokens
     */
    pushTokens: Array<ExportedPushToken>;
    /**
     * Notifications
     */
    notifications: Array<ExportedNotification>;
    /**
     * Deliveries
     */
    deliveries: Array<ExportedDelivery>;
};

/**
 * AlertPreferencesResponse
 */
export type AlertPreferencesResponse = {
    /**
     * Push
     */
    push: boolean;
    /**
     * Email
     */
    email: boolean;
    /**
     * Sms
     */
    sms: boolean;
    /**
     * Whatsapp
     */
    whatsapp: boolean;
    /**
     * Onmine
     */
    onMine: boolean;
    /**
     * Onfollowed
     */
    onFollowed: boolean;
    /**
     * Nearbyradiuskm
     *
     * 0 turns nearby alerts off.
     */
    nearbyRadiusKm: 0 | 1 | 5 | 10;
};

/**
 * AuthenticateMessage
 *
 * Subscribes to the user's notifications, until the token's session ends.
 */
export type AuthenticateMessage = {
    /**
     * Type
     */
    type: 'authenticate';
    /**
     * Accesstoken
     */
    accessToken: string;
};

/**
 * BlockPage
 */
export type BlockPage = {
    /**
     * Items
     */
    items: Array<BlockResponse>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * BlockResponse
 *
 * It omits the block's target, because the author may have made that anonymous since.
 */
export type BlockResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Displayname
     *
     * Null for a block of one anonymous report.
     */
    displayName: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * CategoryCount
 */
export type CategoryCount = {
    category: ReportCategory;
    /**
     * Reportcount
     */
    reportCount: number;
};

/**
 * Channel
 */
export type Channel = 'email' | 'sms' | 'whatsapp';

/**
 * ChannelAvailability
 */
export type ChannelAvailability = {
    /**
     * Email
     */
    email: boolean;
    /**
     * Sms
     */
    sms: boolean;
    /**
     * Whatsapp
     */
    whatsapp: boolean;
};

/**
 * ContactKind
 */
export type ContactKind = 'email' | 'phone';

/**
 * ContentPreview
 *
 * The flagged content: a report's description and media, or an update's text and photo.
 */
export type ContentPreview = {
    /**
     * Authorname
     *
     * Null for a moderator's resolution note.
     */
    authorName: string | null;
    /**
     * Isauthor
     */
    isAuthor: boolean;
    /**
     * Text
     */
    text: string;
    /**
     * Media
     */
    media: Array<MediaResponse>;
    /**
     * Hidden
     */
    hidden: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * CreateReportRequest
 */
export type CreateReportRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Mediaids
     */
    mediaIds: Array<string>;
    category: ReportCategory;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description?: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Accuracym
     */
    accuracyM?: number | null;
    locationSource: LocationSource;
    /**
     * Anonymous
     */
    anonymous?: boolean;
};

/**
 * CreateUpdateRequest
 */
export type CreateUpdateRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Kind
     */
    kind: 'comment' | 'progress';
    /**
     * Text
     */
    text: string;
    /**
     * Mediaid
     */
    mediaId?: string | null;
};

/**
 * DeletePushTokenRequest
 */
export type DeletePushTokenRequest = {
    /**
     * Token
     */
    token: string;
};

/**
 * DeliveryState
 */
export type DeliveryState = 'pending' | 'sent' | 'failed' | 'skipped' | 'deferred';

/**
 * DuplicateCandidate
 */
export type DuplicateCandidate = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Title
     */
    title: string;
    category: ReportCategory;
    status: ReportStatus;
    /**
     * Areaname
     */
    areaName: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Confirmcount
     */
    confirmCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    mediaKind: MediaKind;
    /**
     * Thumburl
     */
    thumbUrl: string | null;
    /**
     * Durations
     */
    durationS: number | null;
    /**
     * Isauthor
     */
    isAuthor: boolean;
};

/**
 * DuplicateCandidatesResponse
 */
export type DuplicateCandidatesResponse = {
    /**
     * Items
     */
    items: Array<DuplicateCandidate>;
};

/**
 * EditReportRequest
 *
 * An omitted or null field keeps its value.
 */
export type EditReportRequest = {
    /**
     * Title
     */
    title?: string | null;
    /**
     * Description
     */
    description?: string | null;
    category?: ReportCategory | null;
    /**
     * Anonymous
     */
    anonymous?: boolean | null;
    /**
     * Lat
     */
    lat?: number | null;
    /**
     * Lng
     */
    lng?: number | null;
    /**
     * Accuracym
     *
     * Replaced with the point.
     */
    accuracyM?: number | null;
    /**
     * Replaced with the point; manual by default.
     */
    locationSource?: LocationSource | null;
};

/**
 * EmailRequest
 */
export type EmailRequest = {
    /**
     * Email
     */
    email: string;
};

/**
 * ErrorCode
 */
export type ErrorCode = 'validation_failed' | 'unauthenticated' | 'invalid_credentials' | 'invalid_refresh_token' | 'sign_in_locked' | 'account_deleted' | 'account_suspended' | 'email_taken' | 'phone_taken' | 'invalid_code' | 'code_locked' | 'code_resend_too_soon' | 'code_limit_reached' | 'channel_unavailable' | 'contact_not_verified' | 'forbidden' | 'not_found' | 'method_not_allowed' | 'id_conflict' | 'outside_ghana' | 'report_limit_reached' | 'update_limit_reached' | 'upload_limit_reached' | 'flag_limit_reached' | 'edit_window_closed' | 'own_report' | 'own_content' | 'already_confirmed' | 'invalid_status' | 'invalid_duplicate_target' | 'media_too_large' | 'media_too_long' | 'image_too_many_pixels' | 'unsupported_media' | 'media_not_found' | 'invalid_media_set' | 'request_too_large' | 'export_too_large' | 'service_unavailable' | 'internal_error';

/**
 * ErrorResponse
 */
export type ErrorResponse = {
    code: ErrorCode;
    /**
     * Message
     */
    message: string;
    /**
     * Fielderrors
     */
    fieldErrors?: {
        [key: string]: string;
    } | null;
    /**
     * Retryafters
     */
    retryAfterS?: number | null;
};

/**
 * EventKind
 */
export type EventKind = 'new_report' | 'comment' | 'progress' | 'acknowledged' | 'resolved' | 'reopened' | 'hidden' | 'duplicate' | 'restored';

/**
 * ExportedAction
 */
export type ExportedAction = {
    kind: ModerationActionKind;
    targetType: TargetType;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedBlock
 *
 * Like the block list, it has no target, which could identify an anonymous author.
 */
export type ExportedBlock = {
    /**
     * Id
     */
    id: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedCodeRequest
 */
export type ExportedCodeRequest = {
    /**
     * Failurecount
     */
    failureCount: number;
    /**
     * Lockeduntil
     */
    lockedUntil: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedDelivery
 */
export type ExportedDelivery = {
    /**
     * Notificationid
     */
    notificationId: string | null;
    /**
     * Digestdate
     */
    digestDate: string | null;
    channel: Channel;
    state: DeliveryState;
};

/**
 * ExportedFlag
 */
export type ExportedFlag = {
    /**
     * Reportid
     */
    reportId: string;
    /**
     * Updateid
     */
    updateId: string | null;
    reason: FlagReason;
    state: FlagState;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedLimitUsage
 */
export type ExportedLimitUsage = {
    /**
     * Action
     */
    action: string;
    /**
     * Expiresat
     */
    expiresAt: string;
};

/**
 * ExportedMedia
 */
export type ExportedMedia = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportid
     */
    reportId: string | null;
    /**
     * Updateid
     */
    updateId: string | null;
    kind: MediaKind;
    /**
     * Bytecount
     */
    byteCount: number;
    /**
     * Durations
     */
    durationS: number | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Url
     *
     * Null if it is unattached, or on a deleted account's report.
     */
    url: string | null;
};

/**
 * ExportedNotification
 */
export type ExportedNotification = {
    /**
     * Id
     */
    id: string;
    kind: EventKind;
    /**
     * Reportid
     */
    reportId: string;
    /**
     * Distancem
     */
    distanceM: number | null;
    /**
     * Isread
     */
    isRead: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedPushToken
 */
export type ExportedPushToken = {
    /**
     * Token
     */
    token: string;
    /**
     * Platform
     */
    platform: string;
};

/**
 * ExportedReaction
 */
export type ExportedReaction = {
    /**
     * Reportid
     */
    reportId: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedReport
 */
export type ExportedReport = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportnumber
     */
    reportNumber: number;
    category: ReportCategory;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Accuracym
     */
    accuracyM: number | null;
    locationSource: LocationSource;
    /**
     * Areaname
     */
    areaName: string;
    status: ReportStatus;
    /**
     * Duplicateofid
     */
    duplicateOfId: string | null;
    /**
     * Anonymous
     */
    anonymous: boolean;
    /**
     * Confirmcount
     */
    confirmCount: number;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Resolvedat
     */
    resolvedAt: string | null;
};

/**
 * ExportedSession
 */
export type ExportedSession = {
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Expiresat
     */
    expiresAt: string;
};

/**
 * ExportedSuspension
 */
export type ExportedSuspension = {
    targetType: TargetType;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExportedUpdate
 */
export type ExportedUpdate = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportid
     */
    reportId: string;
    kind: UpdateKind;
    /**
     * Text
     */
    text: string | null;
    newStatus: ReportStatus | null;
    /**
     * Hidden
     */
    hidden: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * FlagReason
 */
export type FlagReason = 'false_info' | 'offensive' | 'personal_data' | 'spam' | 'other';

/**
 * FlagRequest
 */
export type FlagRequest = {
    reason: FlagReason;
};

/**
 * FlagState
 */
export type FlagState = 'pending' | 'actioned' | 'dismissed';

/**
 * HTTPValidationError
 */
export type HttpValidationError = {
    /**
     * Detail
     */
    detail?: Array<ValidationError>;
};

/**
 * LocationSource
 */
export type LocationSource = 'gps' | 'manual';

/**
 * MarkDuplicateRequest
 */
export type MarkDuplicateRequest = {
    /**
     * Duplicateofid
     */
    duplicateOfId: string;
};

/**
 * MarkNotificationsReadRequest
 */
export type MarkNotificationsReadRequest = {
    /**
     * Reportid
     *
     * Without it, all are marked.
     */
    reportId?: string | null;
};

/**
 * MediaKind
 */
export type MediaKind = 'photo' | 'video' | 'audio';

/**
 * MediaResponse
 */
export type MediaResponse = {
    /**
     * Id
     */
    id: string;
    kind: MediaKind;
    /**
     * Remoteurl
     */
    remoteUrl: string;
    /**
     * Thumburl
     */
    thumbUrl: string | null;
    /**
     * Durations
     */
    durationS: number | null;
    /**
     * Bytes
     */
    bytes: number;
    /**
     * Order
     */
    order: number;
};

/**
 * MediaUploadRequest
 */
export type MediaUploadRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportid
     */
    reportId: string;
    kind: MediaKind;
    /**
     * Order
     */
    order: number;
    /**
     * File
     */
    file: Blob | File;
};

/**
 * ModerationActionKind
 */
export type ModerationActionKind = 'hide' | 'restore' | 'dismiss' | 'mark_duplicate' | 'resolve' | 'suspend' | 'lift_suspension';

/**
 * ModerationDataExport
 */
export type ModerationDataExport = {
    /**
     * Flags
     */
    flags: Array<ExportedFlag>;
    /**
     * Suspensions
     */
    suspensions: Array<ExportedSuspension>;
    /**
     * Actions
     *
     * The user's own actions as a moderator.
     */
    actions: Array<ExportedAction>;
    /**
     * Actionsonposts
     *
     * Moderators' actions on the user's reports and updates.
     */
    actionsOnPosts: Array<ExportedAction>;
};

/**
 * NotificationEvent
 */
export type NotificationEvent = {
    /**
     * Type
     */
    type: 'notification';
    /**
     * Notificationid
     */
    notificationId: string;
};

/**
 * NotificationPage
 */
export type NotificationPage = {
    /**
     * Items
     */
    items: Array<NotificationResponse>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * NotificationResponse
 */
export type NotificationResponse = {
    /**
     * Id
     */
    id: string;
    kind: EventKind;
    /**
     * Headline
     */
    headline: string;
    /**
     * Reportid
     */
    reportId: string;
    /**
     * Reporttitle
     */
    reportTitle: string;
    mediaKind: MediaKind;
    /**
     * Thumburl
     */
    thumbUrl: string | null;
    /**
     * Isread
     */
    isRead: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * PendingCountResponse
 */
export type PendingCountResponse = {
    /**
     * Pendingcount
     */
    pendingCount: number;
};

/**
 * PhoneRequest
 */
export type PhoneRequest = {
    /**
     * Phone
     */
    phone: string;
};

/**
 * PhoneSessionResponse
 */
export type PhoneSessionResponse = {
    /**
     * Accesstoken
     */
    accessToken: string;
    /**
     * Refreshtoken
     */
    refreshToken: string;
    user: UserResponse;
    /**
     * Isnewuser
     */
    isNewUser: boolean;
};

/**
 * PingMessage
 *
 * Its `pong` also confirms that every earlier message has taken effect.
 */
export type PingMessage = {
    /**
     * Type
     */
    type: 'ping';
};

/**
 * PlaceResult
 */
export type PlaceResult = {
    /**
     * Areaname
     */
    areaName: string;
    /**
     * Region
     */
    region: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * PlaceSearchResponse
 */
export type PlaceSearchResponse = {
    /**
     * Items
     */
    items: Array<PlaceResult>;
};

/**
 * Point
 */
export type Point = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * PushTokenRequest
 */
export type PushTokenRequest = {
    /**
     * Token
     */
    token: string;
    /**
     * Platform
     */
    platform: string;
};

/**
 * QueueItem
 */
export type QueueItem = {
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    state: FlagState;
    /**
     * Flagcount
     *
     * A pending item counts only its pending flags.
     */
    flagCount: number;
    /**
     * Reasons
     *
     * Most frequent first.
     */
    reasons: Array<ReasonCount>;
    /**
     * The target, or the report that it is an update of.
     */
    report: ReportSummary;
    preview: ContentPreview;
    lastAction: ActionSummary | null;
};

/**
 * QueuePage
 */
export type QueuePage = {
    /**
     * Items
     */
    items: Array<QueueItem>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * RealtimeEvent
 *
 * From the server to the client.
 */
export type RealtimeEvent = ReportChangedEvent | NotificationEvent | SignalEvent;

/**
 * RealtimeMessage
 *
 * From the client to the server.
 */
export type RealtimeMessage = AuthenticateMessage | SubscribeMessage | PingMessage;

/**
 * ReasonCount
 */
export type ReasonCount = {
    reason: FlagReason;
    /**
     * Flagcount
     */
    flagCount: number;
};

/**
 * RefreshTokenRequest
 */
export type RefreshTokenRequest = {
    /**
     * Refreshtoken
     */
    refreshToken: string;
};

/**
 * ReportCategory
 */
export type ReportCategory = 'road' | 'sanitation' | 'streetlight' | 'flooding' | 'waste_dumping' | 'water' | 'drainage' | 'other';

/**
 * ReportChangedEvent
 */
export type ReportChangedEvent = {
    /**
     * Type
     */
    type: 'report_changed';
    /**
     * Reportid
     */
    reportId: string;
};

/**
 * ReportCluster
 */
export type ReportCluster = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Reportcount
     */
    reportCount: number;
    /**
     * Bbox
     *
     * West, south, east, north. `GET /reports?bbox=` lists the cluster's reports.
     */
    bbox: [
        number,
        number,
        number,
        number
    ];
};

/**
 * ReportDetail
 */
export type ReportDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Title
     */
    title: string;
    category: ReportCategory;
    status: ReportStatus;
    /**
     * Areaname
     */
    areaName: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Confirmcount
     */
    confirmCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    mediaKind: MediaKind;
    /**
     * Thumburl
     */
    thumbUrl: string | null;
    /**
     * Durations
     */
    durationS: number | null;
    /**
     * Description
     */
    description: string;
    /**
     * Authorname
     */
    authorName: string;
    /**
     * Anonymous
     */
    anonymous: boolean;
    /**
     * Media
     */
    media: Array<MediaResponse>;
    resolutionPhoto: MediaResponse | null;
    /**
     * Duplicateofid
     */
    duplicateOfId: string | null;
    /**
     * Null if the caller cannot open it.
     */
    duplicateOf: ReportReference | null;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Shareurl
     */
    shareUrl: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Resolvedat
     */
    resolvedAt: string | null;
    /**
     * Editableuntil
     */
    editableUntil: string;
    /**
     * Null except for the author.
     */
    locationSource: LocationSource | null;
    /**
     * Accuracym
     *
     * Null except for the author.
     */
    accuracyM: number | null;
    /**
     * Isauthor
     */
    isAuthor: boolean;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
    /**
     * Hasconfirmed
     */
    hasConfirmed: boolean;
};

/**
 * ReportMapResponse
 */
export type ReportMapResponse = {
    /**
     * Pins
     */
    pins: Array<ReportPin>;
    /**
     * Clusters
     */
    clusters: Array<ReportCluster>;
};

/**
 * ReportPage
 */
export type ReportPage = {
    /**
     * Items
     */
    items: Array<ReportSummary>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * ReportPin
 */
export type ReportPin = {
    /**
     * Id
     */
    id: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    category: ReportCategory;
    status: ReportStatus;
};

/**
 * ReportReference
 */
export type ReportReference = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Title
     */
    title: string;
};

/**
 * ReportSort
 */
export type ReportSort = 'newest' | 'nearest' | 'most_confirmed';

/**
 * ReportStatus
 */
export type ReportStatus = 'open' | 'acknowledged_by_community' | 'resolved' | 'hidden' | 'duplicate';

/**
 * ReportSummary
 *
 * What a report's card shows.
 */
export type ReportSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Title
     */
    title: string;
    category: ReportCategory;
    status: ReportStatus;
    /**
     * Areaname
     */
    areaName: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Confirmcount
     */
    confirmCount: number;
    /**
     * Createdat
     */
    createdAt: string;
    mediaKind: MediaKind;
    /**
     * Thumburl
     */
    thumbUrl: string | null;
    /**
     * Durations
     */
    durationS: number | null;
};

/**
 * ResetPasswordRequest
 */
export type ResetPasswordRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Code
     */
    code: string;
    /**
     * Password
     */
    password: string;
};

/**
 * ServerConfig
 */
export type ServerConfig = {
    /**
     * The available channels. Codes are sent only by email and SMS.
     */
    channels: ChannelAvailability;
    /**
     * Where the server can send alerts.
     */
    alertChannels: ChannelAvailability;
    /**
     * Operatorname
     */
    operatorName: string;
    /**
     * Operatoremail
     */
    operatorEmail: string | null;
};

/**
 * SessionResponse
 */
export type SessionResponse = {
    /**
     * Accesstoken
     */
    accessToken: string;
    /**
     * Refreshtoken
     */
    refreshToken: string;
    user: UserResponse;
};

/**
 * SignInRequest
 */
export type SignInRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
};

/**
 * SignUpRequest
 */
export type SignUpRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
    /**
     * Displayname
     */
    displayName: string;
};

/**
 * SignalEvent
 *
 * `resync` means that events may have been lost; `unauthenticated` refuses a token.
 */
export type SignalEvent = {
    /**
     * Type
     */
    type: 'reports_created' | 'resync' | 'unauthenticated' | 'pong';
};

/**
 * StatisticsResponse
 *
 * Describes the public reports, duplicates excepted, created in the area and period.
 */
export type StatisticsResponse = {
    /**
     * Reportcount
     */
    reportCount: number;
    /**
     * Resolvedcount
     */
    resolvedCount: number;
    /**
     * Medianresolutions
     *
     * Null if no report is resolved.
     */
    medianResolutionS: number | null;
    /**
     * Bucketdays
     */
    bucketDays: number;
    /**
     * Buckets
     *
     * Oldest first. The first may be shorter.
     */
    buckets: Array<TimeBucket>;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Categories
     *
     * Largest first, without empty ones.
     */
    categories: Array<CategoryCount>;
    /**
     * Mostconfirmed
     *
     * Unresolved reports only.
     */
    mostConfirmed: Array<ReportSummary>;
    /**
     * Exportrowlimit
     *
     * The most reports that an open data file holds.
     */
    exportRowLimit: number;
};

/**
 * StatusChangeRequest
 */
export type StatusChangeRequest = {
    /**
     * Text
     */
    text?: string | null;
    /**
     * Mediaid
     */
    mediaId?: string | null;
};

/**
 * SubscribeMessage
 *
 * Replaces the connection's report subscriptions.
 */
export type SubscribeMessage = {
    /**
     * Type
     */
    type: 'subscribe';
    /**
     * Reportids
     */
    reportIds: Array<string>;
    /**
     * Newreports
     */
    newReports: boolean;
};

/**
 * SuspensionPage
 */
export type SuspensionPage = {
    /**
     * Items
     */
    items: Array<SuspensionResponse>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * SuspensionResponse
 */
export type SuspensionResponse = {
    targetType: TargetType;
    /**
     * Reportnumber
     */
    reportNumber: number;
    /**
     * Targetid
     *
     * Null if the target or its author is deleted.
     */
    targetId: string | null;
    /**
     * Reportid
     *
     * Null if `targetId` is null.
     */
    reportId: string | null;
    /**
     * Text
     *
     * The report's title or the update's text.
     */
    text: string | null;
    /**
     * Id
     */
    id: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * TargetRequest
 */
export type TargetRequest = {
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
};

/**
 * TargetType
 */
export type TargetType = 'report' | 'update';

/**
 * TimeBucket
 */
export type TimeBucket = {
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Reportcount
     *
     * Reports created in the bucket.
     */
    reportCount: number;
    /**
     * Resolvedcount
     *
     * Reports resolved in the bucket.
     */
    resolvedCount: number;
};

/**
 * TimelineEntry
 */
export type TimelineEntry = {
    /**
     * Id
     */
    id: string;
    kind: UpdateKind;
    /**
     * Text
     */
    text: string | null;
    media: MediaResponse | null;
    previousStatus: ReportStatus | null;
    newStatus: ReportStatus | null;
    /**
     * Authorname
     *
     * Null for a status change by the community or a moderator.
     */
    authorName: string | null;
    /**
     * Isbyreporter
     *
     * Whether the report's author wrote the entry.
     */
    isByReporter: boolean;
    /**
     * Isauthor
     *
     * Whether the caller wrote the entry.
     */
    isAuthor: boolean;
    /**
     * Hidden
     *
     * Only its author and moderators receive a hidden entry.
     */
    hidden: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * TimelinePage
 */
export type TimelinePage = {
    /**
     * Items
     */
    items: Array<TimelineEntry>;
    /**
     * Nextpage
     */
    nextPage: number | null;
    /**
     * Createdbefore
     */
    createdBefore: string;
};

/**
 * UnreadCountResponse
 */
export type UnreadCountResponse = {
    /**
     * Unreadcount
     *
     * Counting stops at 100.
     */
    unreadCount: number;
};

/**
 * UpdateAlertPreferencesRequest
 *
 * A field that is absent or null keeps its value.
 */
export type UpdateAlertPreferencesRequest = {
    /**
     * Push
     */
    push?: boolean | null;
    /**
     * Email
     */
    email?: boolean | null;
    /**
     * Sms
     */
    sms?: boolean | null;
    /**
     * Whatsapp
     */
    whatsapp?: boolean | null;
    /**
     * Onmine
     */
    onMine?: boolean | null;
    /**
     * Onfollowed
     */
    onFollowed?: boolean | null;
    /**
     * Nearbyradiuskm
     */
    nearbyRadiusKm?: 0 | 1 | 5 | 10 | null;
};

/**
 * UpdateKind
 */
export type UpdateKind = 'comment' | 'progress' | 'status_change';

/**
 * UpdateProfileRequest
 *
 * An omitted field keeps its value. A null `homeArea` and `homePoint` remove the area.
 */
export type UpdateProfileRequest = {
    /**
     * Displayname
     */
    displayName?: string | null;
    /**
     * Homearea
     */
    homeArea?: string | null;
    homePoint?: Point | null;
};

/**
 * UserResponse
 *
 * A user's own account. It is never sent to anyone else.
 */
export type UserResponse = {
    /**
     * Id
     */
    id: string;
    /**
     * Displayname
     */
    displayName: string;
    signUpContact: ContactKind;
    /**
     * Email
     */
    email: string | null;
    /**
     * Emailverified
     */
    emailVerified: boolean;
    /**
     * Phonee164
     */
    phoneE164: string | null;
    /**
     * Phoneverified
     */
    phoneVerified: boolean;
    /**
     * Homearea
     */
    homeArea: string | null;
    homePoint: Point | null;
    /**
     * Ismoderator
     */
    isModerator: boolean;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ValidationError
 */
export type ValidationError = {
    /**
     * Location
     */
    loc: Array<string | number>;
    /**
     * Message
     */
    msg: string;
    /**
     * Error Type
     */
    type: string;
    /**
     * Input
     */
    input?: unknown;
    /**
     * Context
     */
    ctx?: {
        [key: string]: unknown;
    };
};

/**
 * VerifyEmailRequest
 */
export type VerifyEmailRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Code
     */
    code: string;
};

/**
 * VerifyPhoneRequest
 */
export type VerifyPhoneRequest = {
    /**
     * Phone
     */
    phone: string;
    /**
     * Code
     */
    code: string;
};

export type CheckHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type CheckHealthErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type CheckHealthError = CheckHealthErrors[keyof CheckHealthErrors];

export type CheckHealthResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type CheckHealthResponse = CheckHealthResponses[keyof CheckHealthResponses];

export type SignUpData = {
    body: SignUpRequest;
    path?: never;
    query?: never;
    url: '/auth/signup';
};

export type SignUpErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SignUpError = SignUpErrors[keyof SignUpErrors];

export type SignUpResponses = {
    /**
     * Successful Response
     */
    201: SessionResponse;
};

export type SignUpResponse = SignUpResponses[keyof SignUpResponses];

export type SignInData = {
    body: SignInRequest;
    path?: never;
    query?: never;
    url: '/auth/login';
};

export type SignInErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SignInError = SignInErrors[keyof SignInErrors];

export type SignInResponses = {
    /**
     * Successful Response
     */
    200: SessionResponse;
};

export type SignInResponse = SignInResponses[keyof SignInResponses];

export type RefreshSessionData = {
    body: RefreshTokenRequest;
    path?: never;
    query?: never;
    url: '/auth/refresh';
};

export type RefreshSessionErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RefreshSessionError = RefreshSessionErrors[keyof RefreshSessionErrors];

export type RefreshSessionResponses = {
    /**
     * Successful Response
     */
    200: SessionResponse;
};

export type RefreshSessionResponse = RefreshSessionResponses[keyof RefreshSessionResponses];

export type SignOutData = {
    body: RefreshTokenRequest;
    path?: never;
    query?: never;
    url: '/auth/logout';
};

export type SignOutErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type RequestSignInCodeData = {
    body: PhoneRequest;
    path?: never;
    query?: never;
    url: '/auth/phone/request';
};

export type RequestSignInCodeErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RequestSignInCodeError = RequestSignInCodeErrors[keyof RequestSignInCodeErrors];

export type RequestSignInCodeResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RequestSignInCodeResponse = RequestSignInCodeResponses[keyof RequestSignInCodeResponses];

export type SignInWithPhoneData = {
    body: VerifyPhoneRequest;
    path?: never;
    query?: never;
    url: '/auth/phone/verify';
};

export type SignInWithPhoneErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SignInWithPhoneError = SignInWithPhoneErrors[keyof SignInWithPhoneErrors];

export type SignInWithPhoneResponses = {
    /**
     * Successful Response
     */
    200: PhoneSessionResponse;
};

export type SignInWithPhoneResponse = SignInWithPhoneResponses[keyof SignInWithPhoneResponses];

export type RequestPasswordResetData = {
    body: EmailRequest;
    path?: never;
    query?: never;
    url: '/auth/password/request';
};

export type RequestPasswordResetErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RequestPasswordResetError = RequestPasswordResetErrors[keyof RequestPasswordResetErrors];

export type RequestPasswordResetResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RequestPasswordResetResponse = RequestPasswordResetResponses[keyof RequestPasswordResetResponses];

export type ResetPasswordData = {
    body: ResetPasswordRequest;
    path?: never;
    query?: never;
    url: '/auth/password/reset';
};

export type ResetPasswordErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ResetPasswordError = ResetPasswordErrors[keyof ResetPasswordErrors];

export type ResetPasswordResponses = {
    /**
     * Successful Response
     */
    200: SessionResponse;
};

export type ResetPasswordResponse = ResetPasswordResponses[keyof ResetPasswordResponses];

export type RequestPhoneVerificationData = {
    body: PhoneRequest;
    path?: never;
    query?: never;
    url: '/me/phone/request';
};

export type RequestPhoneVerificationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RequestPhoneVerificationError = RequestPhoneVerificationErrors[keyof RequestPhoneVerificationErrors];

export type RequestPhoneVerificationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RequestPhoneVerificationResponse = RequestPhoneVerificationResponses[keyof RequestPhoneVerificationResponses];

export type VerifyPhoneData = {
    body: VerifyPhoneRequest;
    path?: never;
    query?: never;
    url: '/me/phone/verify';
};

export type VerifyPhoneErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type VerifyPhoneError = VerifyPhoneErrors[keyof VerifyPhoneErrors];

export type VerifyPhoneResponses = {
    /**
     * Successful Response
     */
    200: UserResponse;
};

export type VerifyPhoneResponse = VerifyPhoneResponses[keyof VerifyPhoneResponses];

export type RequestEmailVerificationData = {
    body: EmailRequest;
    path?: never;
    query?: never;
    url: '/me/email/request';
};

export type RequestEmailVerificationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RequestEmailVerificationError = RequestEmailVerificationErrors[keyof RequestEmailVerificationErrors];

export type RequestEmailVerificationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RequestEmailVerificationResponse = RequestEmailVerificationResponses[keyof RequestEmailVerificationResponses];

export type VerifyEmailData = {
    body: VerifyEmailRequest;
    path?: never;
    query?: never;
    url: '/me/email/verify';
};

export type VerifyEmailErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type VerifyEmailError = VerifyEmailErrors[keyof VerifyEmailErrors];

export type VerifyEmailResponses = {
    /**
     * Successful Response
     */
    200: UserResponse;
};

export type VerifyEmailResponse = VerifyEmailResponses[keyof VerifyEmailResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteAccountErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetProfileErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * Successful Response
     */
    200: UserResponse;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type UpdateProfileData = {
    body: UpdateProfileRequest;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateProfileErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type UpdateProfileError = UpdateProfileErrors[keyof UpdateProfileErrors];

export type UpdateProfileResponses = {
    /**
     * Successful Response
     */
    200: UserResponse;
};

export type UpdateProfileResponse = UpdateProfileResponses[keyof UpdateProfileResponses];

export type ExportAccountDataData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export';
};

export type ExportAccountDataErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ExportAccountDataError = ExportAccountDataErrors[keyof ExportAccountDataErrors];

export type ExportAccountDataResponses = {
    /**
     * Successful Response
     */
    200: AccountExport;
};

export type ExportAccountDataResponse = ExportAccountDataResponses[keyof ExportAccountDataResponses];

export type ListBlocksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
    };
    url: '/me/blocks';
};

export type ListBlocksErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListBlocksError = ListBlocksErrors[keyof ListBlocksErrors];

export type ListBlocksResponses = {
    /**
     * Successful Response
     */
    200: BlockPage;
};

export type ListBlocksResponse = ListBlocksResponses[keyof ListBlocksResponses];

export type BlockAuthorData = {
    body: TargetRequest;
    path?: never;
    query?: never;
    url: '/me/blocks';
};

export type BlockAuthorErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type BlockAuthorError = BlockAuthorErrors[keyof BlockAuthorErrors];

export type BlockAuthorResponses = {
    /**
     * Successful Response
     */
    201: BlockResponse;
};

export type BlockAuthorResponse = BlockAuthorResponses[keyof BlockAuthorResponses];

export type DeleteBlockData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/me/blocks/{id}';
};

export type DeleteBlockErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DeleteBlockError = DeleteBlockErrors[keyof DeleteBlockErrors];

export type DeleteBlockResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteBlockResponse = DeleteBlockResponses[keyof DeleteBlockResponses];

export type GetServerConfigData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/config';
};

export type GetServerConfigErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetServerConfigError = GetServerConfigErrors[keyof GetServerConfigErrors];

export type GetServerConfigResponses = {
    /**
     * Successful Response
     */
    200: ServerConfig;
};

export type GetServerConfigResponse = GetServerConfigResponses[keyof GetServerConfigResponses];

export type GetAlertPreferencesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/alerts';
};

export type GetAlertPreferencesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetAlertPreferencesError = GetAlertPreferencesErrors[keyof GetAlertPreferencesErrors];

export type GetAlertPreferencesResponses = {
    /**
     * Successful Response
     */
    200: AlertPreferencesResponse;
};

export type GetAlertPreferencesResponse = GetAlertPreferencesResponses[keyof GetAlertPreferencesResponses];

export type UpdateAlertPreferencesData = {
    body: UpdateAlertPreferencesRequest;
    path?: never;
    query?: never;
    url: '/me/alerts';
};

export type UpdateAlertPreferencesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type UpdateAlertPreferencesError = UpdateAlertPreferencesErrors[keyof UpdateAlertPreferencesErrors];

export type UpdateAlertPreferencesResponses = {
    /**
     * Successful Response
     */
    200: AlertPreferencesResponse;
};

export type UpdateAlertPreferencesResponse = UpdateAlertPreferencesResponses[keyof UpdateAlertPreferencesResponses];

export type DeletePushTokenData = {
    body: DeletePushTokenRequest;
    path?: never;
    query?: never;
    url: '/me/push-token';
};

export type DeletePushTokenErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DeletePushTokenError = DeletePushTokenErrors[keyof DeletePushTokenErrors];

export type DeletePushTokenResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeletePushTokenResponse = DeletePushTokenResponses[keyof DeletePushTokenResponses];

export type SavePushTokenData = {
    body: PushTokenRequest;
    path?: never;
    query?: never;
    url: '/me/push-token';
};

export type SavePushTokenErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SavePushTokenError = SavePushTokenErrors[keyof SavePushTokenErrors];

export type SavePushTokenResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SavePushTokenResponse = SavePushTokenResponses[keyof SavePushTokenResponses];

export type ListNotificationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
    };
    url: '/me/notifications';
};

export type ListNotificationsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListNotificationsError = ListNotificationsErrors[keyof ListNotificationsErrors];

export type ListNotificationsResponses = {
    /**
     * Successful Response
     */
    200: NotificationPage;
};

export type ListNotificationsResponse = ListNotificationsResponses[keyof ListNotificationsResponses];

export type CountUnreadNotificationsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/notifications/unread-count';
};

export type CountUnreadNotificationsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type CountUnreadNotificationsError = CountUnreadNotificationsErrors[keyof CountUnreadNotificationsErrors];

export type CountUnreadNotificationsResponses = {
    /**
     * Successful Response
     */
    200: UnreadCountResponse;
};

export type CountUnreadNotificationsResponse = CountUnreadNotificationsResponses[keyof CountUnreadNotificationsResponses];

export type MarkNotificationsReadData = {
    /**
     * Body
     */
    body?: MarkNotificationsReadRequest | null;
    path?: never;
    query?: never;
    url: '/me/notifications/read';
};

export type MarkNotificationsReadErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type MarkNotificationsReadError = MarkNotificationsReadErrors[keyof MarkNotificationsReadErrors];

export type MarkNotificationsReadResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MarkNotificationsReadResponse = MarkNotificationsReadResponses[keyof MarkNotificationsReadResponses];

export type GetNotificationData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/me/notifications/{id}';
};

export type GetNotificationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetNotificationError = GetNotificationErrors[keyof GetNotificationErrors];

export type GetNotificationResponses = {
    /**
     * Successful Response
     */
    200: NotificationResponse;
};

export type GetNotificationResponse = GetNotificationResponses[keyof GetNotificationResponses];

export type UploadMediaData = {
    body: MediaUploadRequest;
    path?: never;
    query?: never;
    url: '/media';
};

export type UploadMediaErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type UploadMediaError = UploadMediaErrors[keyof UploadMediaErrors];

export type UploadMediaResponses = {
    /**
     * Successful Response
     */
    201: MediaResponse;
};

export type UploadMediaResponse = UploadMediaResponses[keyof UploadMediaResponses];

export type GetMediaFileData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Extension
         */
        extension: 'jpg' | 'mp4' | 'm4a';
    };
    query?: {
        /**
         * Token
         */
        token?: string | null;
    };
    url: '/media/{id}.{extension}';
};

export type GetMediaFileErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetMediaFileError = GetMediaFileErrors[keyof GetMediaFileErrors];

export type GetMediaFileResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type GetMediaThumbnailData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Token
         */
        token?: string | null;
    };
    url: '/media/{id}/thumb.jpg';
};

export type GetMediaThumbnailErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetMediaThumbnailError = GetMediaThumbnailErrors[keyof GetMediaThumbnailErrors];

export type GetMediaThumbnailResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type ExportReportsCsvData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Category
         */
        category?: Array<ReportCategory>;
        /**
         * Status
         *
         * By default, all but duplicate.
         */
        status?: Array<ReportStatus>;
        /**
         * Days
         */
        days?: number | null;
        /**
         * Bbox
         */
        bbox?: string | null;
        /**
         * Q
         *
         * Words, a report number, a report id or a shared link.
         */
        q?: string;
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
        /**
         * Radiuskm
         *
         * With `lat` and `lng`, the area that `/statistics` counts.
         */
        radiusKm?: number | null;
    };
    url: '/reports/export.csv';
};

export type ExportReportsCsvErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ExportReportsCsvError = ExportReportsCsvErrors[keyof ExportReportsCsvErrors];

export type ExportReportsCsvResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type ExportReportsGeojsonData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Category
         */
        category?: Array<ReportCategory>;
        /**
         * Status
         *
         * By default, all but duplicate.
         */
        status?: Array<ReportStatus>;
        /**
         * Days
         */
        days?: number | null;
        /**
         * Bbox
         */
        bbox?: string | null;
        /**
         * Q
         *
         * Words, a report number, a report id or a shared link.
         */
        q?: string;
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
        /**
         * Radiuskm
         *
         * With `lat` and `lng`, the area that `/statistics` counts.
         */
        radiusKm?: number | null;
    };
    url: '/reports/export.geojson';
};

export type ExportReportsGeojsonErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ExportReportsGeojsonError = ExportReportsGeojsonErrors[keyof ExportReportsGeojsonErrors];

export type ExportReportsGeojsonResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type ListReportsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
        sort?: ReportSort;
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
        /**
         * Category
         */
        category?: Array<ReportCategory>;
        /**
         * Status
         *
         * By default, all but duplicate.
         */
        status?: Array<ReportStatus>;
        /**
         * Days
         */
        days?: number | null;
        /**
         * Bbox
         */
        bbox?: string | null;
        /**
         * Q
         *
         * Words, a report number, a report id or a shared link.
         */
        q?: string;
    };
    url: '/reports';
};

export type ListReportsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListReportsError = ListReportsErrors[keyof ListReportsErrors];

export type ListReportsResponses = {
    /**
     * Successful Response
     */
    200: ReportPage;
};

export type ListReportsResponse = ListReportsResponses[keyof ListReportsResponses];

export type CreateReportData = {
    body: CreateReportRequest;
    path?: never;
    query?: never;
    url: '/reports';
};

export type CreateReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * Successful Response
     */
    201: ReportDetail;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type GetReportMapData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Category
         */
        category?: Array<ReportCategory>;
        /**
         * Status
         *
         * By default, all but duplicate.
         */
        status?: Array<ReportStatus>;
        /**
         * Days
         */
        days?: number | null;
        /**
         * Bbox
         *
         * west,south,east,north
         */
        bbox: string;
        /**
         * Zoom
         */
        zoom: number;
    };
    url: '/reports/map';
};

export type GetReportMapErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetReportMapError = GetReportMapErrors[keyof GetReportMapErrors];

export type GetReportMapResponses = {
    /**
     * Successful Response
     */
    200: ReportMapResponse;
};

export type GetReportMapResponse = GetReportMapResponses[keyof GetReportMapResponses];

export type ListDuplicateCandidatesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
        category: ReportCategory;
    };
    url: '/reports/duplicate-candidates';
};

export type ListDuplicateCandidatesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListDuplicateCandidatesError = ListDuplicateCandidatesErrors[keyof ListDuplicateCandidatesErrors];

export type ListDuplicateCandidatesResponses = {
    /**
     * Successful Response
     */
    200: DuplicateCandidatesResponse;
};

export type ListDuplicateCandidatesResponse = ListDuplicateCandidatesResponses[keyof ListDuplicateCandidatesResponses];

export type DeleteReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}';
};

export type DeleteReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DeleteReportError = DeleteReportErrors[keyof DeleteReportErrors];

export type DeleteReportResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteReportResponse = DeleteReportResponses[keyof DeleteReportResponses];

export type GetReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}';
};

export type GetReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetReportError = GetReportErrors[keyof GetReportErrors];

export type GetReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type GetReportResponse = GetReportResponses[keyof GetReportResponses];

export type EditReportData = {
    body: EditReportRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}';
};

export type EditReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type EditReportError = EditReportErrors[keyof EditReportErrors];

export type EditReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type EditReportResponse = EditReportResponses[keyof EditReportResponses];

export type ListMyReportsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
    };
    url: '/me/reports';
};

export type ListMyReportsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListMyReportsError = ListMyReportsErrors[keyof ListMyReportsErrors];

export type ListMyReportsResponses = {
    /**
     * Successful Response
     */
    200: ReportPage;
};

export type ListMyReportsResponse = ListMyReportsResponses[keyof ListMyReportsResponses];

export type ResolveReportData = {
    /**
     * Body
     */
    body?: StatusChangeRequest | null;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/resolve';
};

export type ResolveReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ResolveReportError = ResolveReportErrors[keyof ResolveReportErrors];

export type ResolveReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type ResolveReportResponse = ResolveReportResponses[keyof ResolveReportResponses];

export type ReopenReportData = {
    /**
     * Body
     */
    body?: StatusChangeRequest | null;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/reopen';
};

export type ReopenReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ReopenReportError = ReopenReportErrors[keyof ReopenReportErrors];

export type ReopenReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type ReopenReportResponse = ReopenReportResponses[keyof ReopenReportResponses];

export type ConfirmReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/confirm';
};

export type ConfirmReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ConfirmReportError = ConfirmReportErrors[keyof ConfirmReportErrors];

export type ConfirmReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type ConfirmReportResponse = ConfirmReportResponses[keyof ConfirmReportResponses];

export type UnfollowReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/follow';
};

export type UnfollowReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type UnfollowReportError = UnfollowReportErrors[keyof UnfollowReportErrors];

export type UnfollowReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type UnfollowReportResponse = UnfollowReportResponses[keyof UnfollowReportResponses];

export type FollowReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/follow';
};

export type FollowReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type FollowReportError = FollowReportErrors[keyof FollowReportErrors];

export type FollowReportResponses = {
    /**
     * Successful Response
     */
    200: ReportDetail;
};

export type FollowReportResponse = FollowReportResponses[keyof FollowReportResponses];

export type ListFollowedReportsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
    };
    url: '/me/following';
};

export type ListFollowedReportsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListFollowedReportsError = ListFollowedReportsErrors[keyof ListFollowedReportsErrors];

export type ListFollowedReportsResponses = {
    /**
     * Successful Response
     */
    200: ReportPage;
};

export type ListFollowedReportsResponse = ListFollowedReportsResponses[keyof ListFollowedReportsResponses];

export type ListUpdatesData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
        /**
         * Sort
         */
        sort?: 'oldest' | 'newest';
    };
    url: '/reports/{id}/updates';
};

export type ListUpdatesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListUpdatesError = ListUpdatesErrors[keyof ListUpdatesErrors];

export type ListUpdatesResponses = {
    /**
     * Successful Response
     */
    200: TimelinePage;
};

export type ListUpdatesResponse = ListUpdatesResponses[keyof ListUpdatesResponses];

export type CreateUpdateData = {
    body: CreateUpdateRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/updates';
};

export type CreateUpdateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type CreateUpdateError = CreateUpdateErrors[keyof CreateUpdateErrors];

export type CreateUpdateResponses = {
    /**
     * Successful Response
     */
    201: TimelineEntry;
};

export type CreateUpdateResponse = CreateUpdateResponses[keyof CreateUpdateResponses];

export type DeleteUpdateData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/updates/{id}';
};

export type DeleteUpdateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DeleteUpdateError = DeleteUpdateErrors[keyof DeleteUpdateErrors];

export type DeleteUpdateResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteUpdateResponse = DeleteUpdateResponses[keyof DeleteUpdateResponses];

export type GetUpdateData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/updates/{id}';
};

export type GetUpdateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetUpdateError = GetUpdateErrors[keyof GetUpdateErrors];

export type GetUpdateResponses = {
    /**
     * Successful Response
     */
    200: TimelineEntry;
};

export type GetUpdateResponse = GetUpdateResponses[keyof GetUpdateResponses];

export type SearchPlacesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Q
         *
         * A name or coordinates.
         */
        q: string;
    };
    url: '/places/search';
};

export type SearchPlacesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SearchPlacesError = SearchPlacesErrors[keyof SearchPlacesErrors];

export type SearchPlacesResponses = {
    /**
     * Successful Response
     */
    200: PlaceSearchResponse;
};

export type SearchPlacesResponse = SearchPlacesResponses[keyof SearchPlacesResponses];

export type ReverseGeocodeData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/places/reverse';
};

export type ReverseGeocodeErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ReverseGeocodeError = ReverseGeocodeErrors[keyof ReverseGeocodeErrors];

export type ReverseGeocodeResponses = {
    /**
     * Successful Response
     */
    200: PlaceResult;
};

export type ReverseGeocodeResponse = ReverseGeocodeResponses[keyof ReverseGeocodeResponses];

export type GetStatisticsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
        /**
         * Radiuskm
         */
        radiusKm?: number;
        /**
         * Days
         */
        days?: number;
    };
    url: '/statistics';
};

export type GetStatisticsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type GetStatisticsError = GetStatisticsErrors[keyof GetStatisticsErrors];

export type GetStatisticsResponses = {
    /**
     * Successful Response
     */
    200: StatisticsResponse;
};

export type GetStatisticsResponse = GetStatisticsResponses[keyof GetStatisticsResponses];

export type FlagReportData = {
    body: FlagRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reports/{id}/flag';
};

export type FlagReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type FlagReportError = FlagReportErrors[keyof FlagReportErrors];

export type FlagReportResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type FlagReportResponse = FlagReportResponses[keyof FlagReportResponses];

export type FlagUpdateData = {
    body: FlagRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/updates/{id}/flag';
};

export type FlagUpdateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type FlagUpdateError = FlagUpdateErrors[keyof FlagUpdateErrors];

export type FlagUpdateResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type FlagUpdateResponse = FlagUpdateResponses[keyof FlagUpdateResponses];

export type ListQueueItemsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
        /**
         * State
         */
        state?: Array<FlagState>;
        /**
         * Reportnumber
         *
         * Only this report and its updates.
         */
        reportNumber?: number | null;
    };
    url: '/moderation/flags';
};

export type ListQueueItemsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListQueueItemsError = ListQueueItemsErrors[keyof ListQueueItemsErrors];

export type ListQueueItemsResponses = {
    /**
     * Successful Response
     */
    200: QueuePage;
};

export type ListQueueItemsResponse = ListQueueItemsResponses[keyof ListQueueItemsResponses];

export type CountPendingItemsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/moderation/flags/count';
};

export type CountPendingItemsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type CountPendingItemsError = CountPendingItemsErrors[keyof CountPendingItemsErrors];

export type CountPendingItemsResponses = {
    /**
     * Successful Response
     */
    200: PendingCountResponse;
};

export type CountPendingItemsResponse = CountPendingItemsResponses[keyof CountPendingItemsResponses];

export type HideReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/reports/{id}/hide';
};

export type HideReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type HideReportError = HideReportErrors[keyof HideReportErrors];

export type HideReportResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type HideReportResponse = HideReportResponses[keyof HideReportResponses];

export type RestoreReportData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/reports/{id}/restore';
};

export type RestoreReportErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RestoreReportError = RestoreReportErrors[keyof RestoreReportErrors];

export type RestoreReportResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RestoreReportResponse = RestoreReportResponses[keyof RestoreReportResponses];

export type DismissReportFlagsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/reports/{id}/dismiss';
};

export type DismissReportFlagsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DismissReportFlagsError = DismissReportFlagsErrors[keyof DismissReportFlagsErrors];

export type DismissReportFlagsResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DismissReportFlagsResponse = DismissReportFlagsResponses[keyof DismissReportFlagsResponses];

export type MarkDuplicateData = {
    body: MarkDuplicateRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/reports/{id}/duplicate';
};

export type MarkDuplicateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type MarkDuplicateError = MarkDuplicateErrors[keyof MarkDuplicateErrors];

export type MarkDuplicateResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MarkDuplicateResponse = MarkDuplicateResponses[keyof MarkDuplicateResponses];

export type HideUpdateData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/updates/{id}/hide';
};

export type HideUpdateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type HideUpdateError = HideUpdateErrors[keyof HideUpdateErrors];

export type HideUpdateResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type HideUpdateResponse = HideUpdateResponses[keyof HideUpdateResponses];

export type RestoreUpdateData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/updates/{id}/restore';
};

export type RestoreUpdateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type RestoreUpdateError = RestoreUpdateErrors[keyof RestoreUpdateErrors];

export type RestoreUpdateResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RestoreUpdateResponse = RestoreUpdateResponses[keyof RestoreUpdateResponses];

export type DismissUpdateFlagsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/updates/{id}/dismiss';
};

export type DismissUpdateFlagsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type DismissUpdateFlagsError = DismissUpdateFlagsErrors[keyof DismissUpdateFlagsErrors];

export type DismissUpdateFlagsResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DismissUpdateFlagsResponse = DismissUpdateFlagsResponses[keyof DismissUpdateFlagsResponses];

export type ListModerationActionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
    };
    url: '/moderation/actions';
};

export type ListModerationActionsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListModerationActionsError = ListModerationActionsErrors[keyof ListModerationActionsErrors];

export type ListModerationActionsResponses = {
    /**
     * Successful Response
     */
    200: ActionLogPage;
};

export type ListModerationActionsResponse = ListModerationActionsResponses[keyof ListModerationActionsResponses];

export type ListSuspensionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Page
         */
        page?: number;
        /**
         * Createdbefore
         *
         * The first page's `createdBefore`, so that new rows do not shift later pages.
         */
        createdBefore?: string;
    };
    url: '/moderation/suspensions';
};

export type ListSuspensionsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type ListSuspensionsError = ListSuspensionsErrors[keyof ListSuspensionsErrors];

export type ListSuspensionsResponses = {
    /**
     * Successful Response
     */
    200: SuspensionPage;
};

export type ListSuspensionsResponse = ListSuspensionsResponses[keyof ListSuspensionsResponses];

export type SuspendAuthorData = {
    body: TargetRequest;
    path?: never;
    query?: never;
    url: '/moderation/suspensions';
};

export type SuspendAuthorErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type SuspendAuthorError = SuspendAuthorErrors[keyof SuspendAuthorErrors];

export type SuspendAuthorResponses = {
    /**
     * Successful Response
     */
    201: SuspensionResponse;
};

export type SuspendAuthorResponse = SuspendAuthorResponses[keyof SuspendAuthorResponses];

export type LiftSuspensionData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/moderation/suspensions/{id}';
};

export type LiftSuspensionErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorResponse;
    /**
     * Server Error
     */
    '5XX': ErrorResponse;
};

export type LiftSuspensionError = LiftSuspensionErrors[keyof LiftSuspensionErrors];

export type LiftSuspensionResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type LiftSuspensionResponse = LiftSuspensionResponses[keyof LiftSuspensionResponses];

export type DescribeRealtimeMessagesrealtimePostWebhookPayload = RealtimeMessage;

export type DescribeRealtimeMessagesrealtimePostWebhookRequest = {
    body: DescribeRealtimeMessagesrealtimePostWebhookPayload;
    key: 'realtime';
    path?: never;
    query?: never;
};
