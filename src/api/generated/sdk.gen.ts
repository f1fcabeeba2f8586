// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { BlockAuthorData, BlockAuthorErrors, BlockAuthorResponses, CheckHealthData, CheckHealthErrors, CheckHealthResponses, ConfirmReportData, ConfirmReportErrors, ConfirmReportResponses, CountPendingItemsData, CountPendingItemsErrors, CountPendingItemsResponses, CountUnreadNotificationsData, CountUnreadNotificationsErrors, CountUnreadNotificationsResponses, CreateReportData, CreateReportErrors, CreateReportResponses, CreateUpdateData, CreateUpdateErrors, CreateUpdateResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteBlockData, DeleteBlockErrors, DeleteBlockResponses, DeletePushTokenData, DeletePushTokenErrors, DeletePushTokenResponses, DeleteReportData, DeleteReportErrors, DeleteReportResponses, DeleteUpdateData, DeleteUpdateErrors, DeleteUpdateResponses, DismissReportFlagsData, DismissReportFlagsErrors, DismissReportFlagsResponses, DismissUpdateFlagsData, DismissUpdateFlagsErrors, DismissUpdateFlagsResponses, EditReportData, EditReportErrors, EditReportResponses, ExportAccountDataData, ExportAccountDataErrors, ExportAccountDataResponses, ExportReportsCsvData, ExportReportsCsvErrors, ExportReportsCsvResponses, ExportReportsGeojsonData, ExportReportsGeojsonErrors, ExportReportsGeojsonResponses, FlagReportData, FlagReportErrors, FlagReportResponses, FlagUpdateData, FlagUpdateErrors, FlagUpdateResponses, FollowReportData, FollowReportErrors, FollowReportResponses, GetAlertPreferencesData, GetAlertPreferencesErrors, GetAlertPreferencesResponses, GetMediaFileData, GetMediaFileErrors, GetMediaFileResponses, GetMediaThumbnailData, GetMediaThumbnailErrors, GetMediaThumbnailResponses, GetNotificationData, GetNotificationErrors, GetNotificationResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetReportData, GetReportErrors, GetReportMapData, GetReportMapErrors, GetReportMapResponses, GetReportResponses, GetServerConfigData, GetServerConfigErrors, GetServerConfigResponses, GetStatisticsData, GetStatisticsErrors, GetStatisticsResponses, GetUpdateData, GetUpdateErrors, GetUpdateResponses, HideReportData, HideReportErrors, HideReportResponses, HideUpdateData, HideUpdateErrors, HideUpdateResponses, LiftSuspensionData, LiftSuspensionErrors, LiftSuspensionResponses, ListBlocksData, ListBlocksErrors, ListBlocksResponses, ListDuplicateCandidatesData, ListDuplicateCandidatesErrors, ListDuplicateCandidatesResponses, ListFollowedReportsData, ListFollowedReportsErrors, ListFollowedReportsResponses, ListModerationActionsData, ListModerationActionsErrors, ListModerationActionsResponses, ListMyReportsData, ListMyReportsErrors, ListMyReportsResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, ListQueueItemsData, ListQueueItemsErrors, ListQueueItemsResponses, ListReportsData, ListReportsErrors, ListReportsResponses, ListSuspensionsData, ListSuspensionsErrors, ListSuspensionsResponses, ListUpdatesData, ListUpdatesErrors, ListUpdatesResponses, MarkDuplicateData, MarkDuplicateErrors, MarkDuplicateResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, RefreshSessionData, RefreshSessionErrors, RefreshSessionResponses, ReopenReportData, ReopenReportErrors, ReopenReportResponses, RequestEmailVerificationData, RequestEmailVerificationErrors, RequestEmailVerificationResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, RequestPhoneVerificationData, RequestPhoneVerificationErrors, RequestPhoneVerificationResponses, RequestSignInCodeData, RequestSignInCodeErrors, RequestSignInCodeResponses, ResetPasswordData, ResetPasswordErrors, ResetPasswordResponses, ResolveReportData, ResolveReportErrors, ResolveReportResponses, RestoreReportData, RestoreReportErrors, RestoreReportResponses, RestoreUpdateData, RestoreUpdateErrors, RestoreUpdateResponses, ReverseGeocodeData, ReverseGeocodeErrors, ReverseGeocodeResponses, SavePushTokenData, SavePushTokenErrors, SavePushTokenResponses, SearchPlacesData, SearchPlacesErrors, SearchPlacesResponses, SignInData, SignInErrors, SignInResponses, SignInWithPhoneData, SignInWithPhoneErrors, SignInWithPhoneResponses, SignOutData, SignOutErrors, SignOutResponses, SignUpData, SignUpErrors, SignUpResponses, SuspendAuthorData, SuspendAuthorErrors, SuspendAuthorResponses, UnfollowReportData, UnfollowReportErrors, UnfollowReportResponses, UpdateAlertPreferencesData, UpdateAlertPreferencesErrors, UpdateAlertPreferencesResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, UploadMediaData, UploadMediaErrors, UploadMediaResponses, VerifyEmailData, VerifyEmailErrors, VerifyEmailResponses, VerifyPhoneData, VerifyPhoneErrors, VerifyPhoneResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Check Health
 *
 * Answer 204 when the database answers.
 */
export const checkHealth = <ThrowOnError extends boolean = true>(options?: Options<CheckHealthData, ThrowOnError>) => (options?.client ?? client).get<CheckHealthResponses, CheckHealthErrors, ThrowOnError>({ url: '/health', ...options });

/**
 * Sign Up
 */
export const signUp = <ThrowOnError extends boolean = true>(options: Options<SignUpData, ThrowOnError>) => (options.client ?? client).post<SignUpResponses, SignUpErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/signup',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Sign In
 */
export const signIn = <ThrowOnError extends boolean = true>(options: Options<SignInData, ThrowOnError>) => (options.client ?? client).post<SignInResponses, SignInErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Refresh Session
 *
 * Exchange the refresh token for new tokens. Safe to repeat if the response is lost.
 */
export const refreshSession = <ThrowOnError extends boolean = true>(options: Options<RefreshSessionData, ThrowOnError>) => (options.client ?? client).post<RefreshSessionResponses, RefreshSessionErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/refresh',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Sign Out
 *
 * End the session. A session that has already ended answers 204 too.
 */
export const signOut = <ThrowOnError extends boolean = true>(options: Options<SignOutData, ThrowOnError>) => (options.client ?? client).post<SignOutResponses, SignOutErrors, ThrowOnError>({
    url: '/auth/logout',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Request Sign In Code
 */
export const requestSignInCode = <ThrowOnError extends boolean = true>(options: Options<RequestSignInCodeData, ThrowOnError>) => (options.client ?? client).post<RequestSignInCodeResponses, RequestSignInCodeErrors, ThrowOnError>({
    url: '/auth/phone/request',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Sign In With Phone
 *
 * Sign in. The first sign-in of a phone number creates its account.
 */
export const signInWithPhone = <ThrowOnError extends boolean = true>(options: Options<SignInWithPhoneData, ThrowOnError>) => (options.client ?? client).post<SignInWithPhoneResponses, SignInWithPhoneErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/phone/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Request Password Reset
 *
 * Email a code. An address without an account answers 204 too, and gets no message.
 */
export const requestPasswordReset = <ThrowOnError extends boolean = true>(options: Options<RequestPasswordResetData, ThrowOnError>) => (options.client ?? client).post<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError>({
    url: '/auth/password/request',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reset Password
 *
 * Set the password, verify the email, end every session and start a new one.
 */
export const resetPassword = <ThrowOnError extends boolean = true>(options: Options<ResetPasswordData, ThrowOnError>) => (options.client ?? client).post<ResetPasswordResponses, ResetPasswordErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/password/reset',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Request Phone Verification
 */
export const requestPhoneVerification = <ThrowOnError extends boolean = true>(options: Options<RequestPhoneVerificationData, ThrowOnError>) => (options.client ?? client).post<RequestPhoneVerificationResponses, RequestPhoneVerificationErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/phone/request',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Phone
 */
export const verifyPhone = <ThrowOnError extends boolean = true>(options: Options<VerifyPhoneData, ThrowOnError>) => (options.client ?? client).post<VerifyPhoneResponses, VerifyPhoneErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/phone/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Request Email Verification
 */
export const requestEmailVerification = <ThrowOnError extends boolean = true>(options: Options<RequestEmailVerificationData, ThrowOnError>) => (options.client ?? client).post<RequestEmailVerificationResponses, RequestEmailVerificationErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email/request',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Email
 */
export const verifyEmail = <ThrowOnError extends boolean = true>(options: Options<VerifyEmailData, ThrowOnError>) => (options.client ?? client).post<VerifyEmailResponses, VerifyEmailErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Account
 *
 * Hide the account and its content at once. The purge erases them after 7 days.
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Get Profile
 */
export const getProfile = <ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) => (options?.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Update Profile
 */
export const updateProfile = <ThrowOnError extends boolean = true>(options: Options<UpdateProfileData, ThrowOnError>) => (options.client ?? client).patch<UpdateProfileResponses, UpdateProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Export Account Data
 */
export const exportAccountData = <ThrowOnError extends boolean = true>(options?: Options<ExportAccountDataData, ThrowOnError>) => (options?.client ?? client).get<ExportAccountDataResponses, ExportAccountDataErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export',
    ...options
});

/**
 * List Blocks
 *
 * List the caller's blocks, newest first.
 */
export const listBlocks = <ThrowOnError extends boolean = true>(options?: Options<ListBlocksData, ThrowOnError>) => (options?.client ?? client).get<ListBlocksResponses, ListBlocksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/blocks',
    ...options
});

/**
 * Block Author
 *
 * Hide the author's named content from the caller, or only the report if it is anonymous.
 *
 * A repeat returns the existing block.
 */
export const blockAuthor = <ThrowOnError extends boolean = true>(options: Options<BlockAuthorData, ThrowOnError>) => (options.client ?? client).post<BlockAuthorResponses, BlockAuthorErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/blocks',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Block
 */
export const deleteBlock = <ThrowOnError extends boolean = true>(options: Options<DeleteBlockData, ThrowOnError>) => (options.client ?? client).delete<DeleteBlockResponses, DeleteBlockErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/blocks/{id}',
    ...options
});

/**
 * Get Server Config
 */
export const getServerConfig = <ThrowOnError extends boolean = true>(options?: Options<GetServerConfigData, ThrowOnError>) => (options?.client ?? client).get<GetServerConfigResponses, GetServerConfigErrors, ThrowOnError>({
    responseType: 'json',
    url: '/config',
    ...options
});

/**
 * Get Alert Preferences
 */
export const getAlertPreferences = <ThrowOnError extends boolean = true>(options?: Options<GetAlertPreferencesData, ThrowOnError>) => (options?.client ?? client).get<GetAlertPreferencesResponses, GetAlertPreferencesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/alerts',
    ...options
});

/**
 * Update Alert Preferences
 */
export const updateAlertPreferences = <ThrowOnError extends boolean = true>(options: Options<UpdateAlertPreferencesData, ThrowOnError>) => (options.client ?? client).patch<UpdateAlertPreferencesResponses, UpdateAlertPreferencesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/alerts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Push Token
 */
export const deletePushToken = <ThrowOnError extends boolean = true>(options: Options<DeletePushTokenData, ThrowOnError>) => (options.client ?? client).delete<DeletePushTokenResponses, DeletePushTokenErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/push-token',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Save Push Token
 *
 * The token is deleted when the session ends.
 */
export const savePushToken = <ThrowOnError extends boolean = true>(options: Options<SavePushTokenData, ThrowOnError>) => (options.client ?? client).post<SavePushTokenResponses, SavePushTokenErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/push-token',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Notifications
 */
export const listNotifications = <ThrowOnError extends boolean = true>(options?: Options<ListNotificationsData, ThrowOnError>) => (options?.client ?? client).get<ListNotificationsResponses, ListNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notifications',
    ...options
});

/**
 * Count Unread Notifications
 */
export const countUnreadNotifications = <ThrowOnError extends boolean = true>(options?: Options<CountUnreadNotificationsData, ThrowOnError>) => (options?.client ?? client).get<CountUnreadNotificationsResponses, CountUnreadNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notifications/unread-count',
    ...options
});

/**
 * Mark Notifications Read
 */
export const markNotificationsRead = <ThrowOnError extends boolean = true>(options?: Options<MarkNotificationsReadData, ThrowOnError>) => (options?.client ?? client).post<MarkNotificationsReadResponses, MarkNotificationsReadErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notifications/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Get Notification
 */
export const getNotification = <ThrowOnError extends boolean = true>(options: Options<GetNotificationData, ThrowOnError>) => (options.client ?? client).get<GetNotificationResponses, GetNotificationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notifications/{id}',
    ...options
});

/**
 * Upload Media
 *
 * The returned URLs answer 404 until a report or an update attaches the media.
 */
export const uploadMedia = <ThrowOnError extends boolean = true>(options: Options<UploadMediaData, ThrowOnError>) => (options.client ?? client).post<UploadMediaResponses, UploadMediaErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Get Media File
 */
export const getMediaFile = <ThrowOnError extends boolean = true>(options: Options<GetMediaFileData, ThrowOnError>) => (options.client ?? client).get<GetMediaFileResponses, GetMediaFileErrors, ThrowOnError>({ url: '/media/{id}.{extension}', ...options });

/**
 * Get Media Thumbnail
 */
export const getMediaThumbnail = <ThrowOnError extends boolean = true>(options: Options<GetMediaThumbnailData, ThrowOnError>) => (options.client ?? client).get<GetMediaThumbnailResponses, GetMediaThumbnailErrors, ThrowOnError>({ url: '/media/{id}/thumb.jpg', ...options });

/**
 * Export Reports Csv
 *
 * Public reports, newest first. More than 50,000 matches are refused with `export_too_large`.
 */
export const exportReportsCsv = <ThrowOnError extends boolean = true>(options?: Options<ExportReportsCsvData, ThrowOnError>) => (options?.client ?? client).get<ExportReportsCsvResponses, ExportReportsCsvErrors, ThrowOnError>({
    responseType: 'text',
    url: '/reports/export.csv',
    ...options
});

/**
 * Export Reports Geojson
 *
 * Public reports, newest first. More than 50,000 matches are refused with `export_too_large`.
 */
export const exportReportsGeojson = <ThrowOnError extends boolean = true>(options?: Options<ExportReportsGeojsonData, ThrowOnError>) => (options?.client ?? client).get<ExportReportsGeojsonResponses, ExportReportsGeojsonErrors, ThrowOnError>({
    responseType: 'json',
    url: '/reports/export.geojson',
    ...options
});

/**
 * List Reports
 */
export const listReports = <ThrowOnError extends boolean = true>(options?: Options<ListReportsData, ThrowOnError>) => (options?.client ?? client).get<ListReportsResponses, ListReportsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports',
    ...options
});

/**
 * Create Report
 *
 * Publish a report with its uploaded media. A repeat returns the existing report.
 */
export const createReport = <ThrowOnError extends boolean = true>(options: Options<CreateReportData, ThrowOnError>) => (options.client ?? client).post<CreateReportResponses, CreateReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Report Map
 *
 * Return pins and clusters that together count every matching report in `bbox`.
 */
export const getReportMap = <ThrowOnError extends boolean = true>(options: Options<GetReportMapData, ThrowOnError>) => (options.client ?? client).get<GetReportMapResponses, GetReportMapErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/map',
    ...options
});

/**
 * List Duplicate Candidates
 *
 * Return the nearest unresolved reports of the category within 100 m and 14 days.
 */
export const listDuplicateCandidates = <ThrowOnError extends boolean = true>(options: Options<ListDuplicateCandidatesData, ThrowOnError>) => (options.client ?? client).get<ListDuplicateCandidatesResponses, ListDuplicateCandidatesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/duplicate-candidates',
    ...options
});

/**
 * Delete Report
 *
 * Delete one's own report with its media, updates, follows and confirmations.
 */
export const deleteReport = <ThrowOnError extends boolean = true>(options: Options<DeleteReportData, ThrowOnError>) => (options.client ?? client).delete<DeleteReportResponses, DeleteReportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}',
    ...options
});

/**
 * Get Report
 */
export const getReport = <ThrowOnError extends boolean = true>(options: Options<GetReportData, ThrowOnError>) => (options.client ?? client).get<GetReportResponses, GetReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}',
    ...options
});

/**
 * Edit Report
 *
 * Edit one's own report within 24 h. `{anonymous: true}` alone is accepted at any time.
 */
export const editReport = <ThrowOnError extends boolean = true>(options: Options<EditReportData, ThrowOnError>) => (options.client ?? client).patch<EditReportResponses, EditReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List My Reports
 *
 * List the caller's reports, hidden and duplicate ones included.
 */
export const listMyReports = <ThrowOnError extends boolean = true>(options?: Options<ListMyReportsData, ThrowOnError>) => (options?.client ?? client).get<ListMyReportsResponses, ListMyReportsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/reports',
    ...options
});

/**
 * Resolve Report
 *
 * Mark an open or acknowledged report resolved, as its author or a moderator.
 */
export const resolveReport = <ThrowOnError extends boolean = true>(options: Options<ResolveReportData, ThrowOnError>) => (options.client ?? client).post<ResolveReportResponses, ResolveReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/resolve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reopen Report
 *
 * Reopen one's own resolved report. It keeps its confirmations.
 */
export const reopenReport = <ThrowOnError extends boolean = true>(options: Options<ReopenReportData, ThrowOnError>) => (options.client ?? client).post<ReopenReportResponses, ReopenReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/reopen',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Confirm Report
 *
 * Confirm another user's unresolved report, once. The fifth confirmation acknowledges it.
 */
export const confirmReport = <ThrowOnError extends boolean = true>(options: Options<ConfirmReportData, ThrowOnError>) => (options.client ?? client).post<ConfirmReportResponses, ConfirmReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/confirm',
    ...options
});

/**
 * Unfollow Report
 */
export const unfollowReport = <ThrowOnError extends boolean = true>(options: Options<UnfollowReportData, ThrowOnError>) => (options.client ?? client).delete<UnfollowReportResponses, UnfollowReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/follow',
    ...options
});

/**
 * Follow Report
 */
export const followReport = <ThrowOnError extends boolean = true>(options: Options<FollowReportData, ThrowOnError>) => (options.client ?? client).post<FollowReportResponses, FollowReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/follow',
    ...options
});

/**
 * List Followed Reports
 *
 * List the reports that the caller follows, most recently followed first.
 */
export const listFollowedReports = <ThrowOnError extends boolean = true>(options?: Options<ListFollowedReportsData, ThrowOnError>) => (options?.client ?? client).get<ListFollowedReportsResponses, ListFollowedReportsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/following',
    ...options
});

/**
 * List Updates
 *
 * List the report's comments, progress updates and status changes.
 */
export const listUpdates = <ThrowOnError extends boolean = true>(options: Options<ListUpdatesData, ThrowOnError>) => (options.client ?? client).get<ListUpdatesResponses, ListUpdatesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/updates',
    ...options
});

/**
 * Create Update
 *
 * Post a comment or a progress update. A repeat returns the existing update.
 */
export const createUpdate = <ThrowOnError extends boolean = true>(options: Options<CreateUpdateData, ThrowOnError>) => (options.client ?? client).post<CreateUpdateResponses, CreateUpdateErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/updates',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Update
 *
 * Delete one's own update with its photo. A status change loses only its note and photo.
 */
export const deleteUpdate = <ThrowOnError extends boolean = true>(options: Options<DeleteUpdateData, ThrowOnError>) => (options.client ?? client).delete<DeleteUpdateResponses, DeleteUpdateErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/updates/{id}',
    ...options
});

/**
 * Get Update
 *
 * Return one's own update, so that a client that lost a response can tell that it posted.
 */
export const getUpdate = <ThrowOnError extends boolean = true>(options: Options<GetUpdateData, ThrowOnError>) => (options.client ?? client).get<GetUpdateResponses, GetUpdateErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/updates/{id}',
    ...options
});

/**
 * Search Places
 *
 * Find places by name. Typed coordinates give that one point, even outside Ghana.
 */
export const searchPlaces = <ThrowOnError extends boolean = true>(options: Options<SearchPlacesData, ThrowOnError>) => (options.client ?? client).get<SearchPlacesResponses, SearchPlacesErrors, ThrowOnError>({
    responseType: 'json',
    url: '/places/search',
    ...options
});

/**
 * Reverse Geocode
 *
 * Name the area around a point. The response's `lat` and `lng` are the area's centre.
 */
export const reverseGeocode = <ThrowOnError extends boolean = true>(options: Options<ReverseGeocodeData, ThrowOnError>) => (options.client ?? client).get<ReverseGeocodeResponses, ReverseGeocodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/places/reverse',
    ...options
});

/**
 * Get Statistics
 */
export const getStatistics = <ThrowOnError extends boolean = true>(options: Options<GetStatisticsData, ThrowOnError>) => (options.client ?? client).get<GetStatisticsResponses, GetStatisticsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/statistics',
    ...options
});

/**
 * Flag Report
 *
 * Flag another user's report. A repeat keeps the first flag.
 */
export const flagReport = <ThrowOnError extends boolean = true>(options: Options<FlagReportData, ThrowOnError>) => (options.client ?? client).post<FlagReportResponses, FlagReportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/{id}/flag',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Flag Update
 *
 * Flag another user's update. A repeat keeps the first flag.
 */
export const flagUpdate = <ThrowOnError extends boolean = true>(options: Options<FlagUpdateData, ThrowOnError>) => (options.client ?? client).post<FlagUpdateResponses, FlagUpdateErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/updates/{id}/flag',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Queue Items
 *
 * List one item a target: oldest first for `pending` alone, otherwise newest first.
 */
export const listQueueItems = <ThrowOnError extends boolean = true>(options?: Options<ListQueueItemsData, ThrowOnError>) => (options?.client ?? client).get<ListQueueItemsResponses, ListQueueItemsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/flags',
    ...options
});

/**
 * Count Pending Items
 */
export const countPendingItems = <ThrowOnError extends boolean = true>(options?: Options<CountPendingItemsData, ThrowOnError>) => (options?.client ?? client).get<CountPendingItemsResponses, CountPendingItemsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/flags/count',
    ...options
});

/**
 * Hide Report
 */
export const hideReport = <ThrowOnError extends boolean = true>(options: Options<HideReportData, ThrowOnError>) => (options.client ?? client).post<HideReportResponses, HideReportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/reports/{id}/hide',
    ...options
});

/**
 * Restore Report
 *
 * Return a hidden or duplicate report to its previous status.
 */
export const restoreReport = <ThrowOnError extends boolean = true>(options: Options<RestoreReportData, ThrowOnError>) => (options.client ?? client).post<RestoreReportResponses, RestoreReportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/reports/{id}/restore',
    ...options
});

/**
 * Dismiss Report Flags
 */
export const dismissReportFlags = <ThrowOnError extends boolean = true>(options: Options<DismissReportFlagsData, ThrowOnError>) => (options.client ?? client).post<DismissReportFlagsResponses, DismissReportFlagsErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/reports/{id}/dismiss',
    ...options
});

/**
 * Mark Duplicate
 *
 * Link the report to its original, which its author and followers then follow.
 */
export const markDuplicate = <ThrowOnError extends boolean = true>(options: Options<MarkDuplicateData, ThrowOnError>) => (options.client ?? client).post<MarkDuplicateResponses, MarkDuplicateErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/reports/{id}/duplicate',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Hide Update
 */
export const hideUpdate = <ThrowOnError extends boolean = true>(options: Options<HideUpdateData, ThrowOnError>) => (options.client ?? client).post<HideUpdateResponses, HideUpdateErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/updates/{id}/hide',
    ...options
});

/**
 * Restore Update
 */
export const restoreUpdate = <ThrowOnError extends boolean = true>(options: Options<RestoreUpdateData, ThrowOnError>) => (options.client ?? client).post<RestoreUpdateResponses, RestoreUpdateErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/updates/{id}/restore',
    ...options
});

/**
 * Dismiss Update Flags
 */
export const dismissUpdateFlags = <ThrowOnError extends boolean = true>(options: Options<DismissUpdateFlagsData, ThrowOnError>) => (options.client ?? client).post<DismissUpdateFlagsResponses, DismissUpdateFlagsErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/updates/{id}/dismiss',
    ...options
});

/**
 * List Moderation Actions
 *
 * List every moderator's actions, newest first.
 */
export const listModerationActions = <ThrowOnError extends boolean = true>(options?: Options<ListModerationActionsData, ThrowOnError>) => (options?.client ?? client).get<ListModerationActionsResponses, ListModerationActionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/actions',
    ...options
});

/**
 * List Suspensions
 *
 * List suspensions by target, without names, newest first.
 */
export const listSuspensions = <ThrowOnError extends boolean = true>(options?: Options<ListSuspensionsData, ThrowOnError>) => (options?.client ?? client).get<ListSuspensionsResponses, ListSuspensionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/suspensions',
    ...options
});

/**
 * Suspend Author
 *
 * Stop the target's author from posting. A repeat returns the target's suspension.
 */
export const suspendAuthor = <ThrowOnError extends boolean = true>(options: Options<SuspendAuthorData, ThrowOnError>) => (options.client ?? client).post<SuspendAuthorResponses, SuspendAuthorErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/suspensions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Lift Suspension
 *
 * The author can post again once they have no suspension left.
 */
export const liftSuspension = <ThrowOnError extends boolean = true>(options: Options<LiftSuspensionData, ThrowOnError>) => (options.client ?? client).delete<LiftSuspensionResponses, LiftSuspensionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/suspensions/{id}',
    ...options
});
