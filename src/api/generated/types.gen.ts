// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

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
export type ErrorCode = 'validation_failed' | 'unauthenticated' | 'invalid_credentials' | 'invalid_refresh_token' | 'sign_in_locked' | 'account_deleted' | 'account_suspended' | 'email_taken' | 'phone_taken' | 'invalid_code' | 'code_locked' | 'code_resend_too_soon' | 'code_limit_reached' | 'channel_unavailable' | 'contact_not_verified' | 'forbidden' | 'not_found' | 'method_not_allowed' | 'id_conflict' | 'outside_ghana' | 'report_limit_reached' | 'update_limit_reached' | 'upload_limit_reached' | 'edit_window_closed' | 'own_report' | 'own_content' | 'already_confirmed' | 'invalid_status' | 'invalid_duplicate_target' | 'media_too_large' | 'media_too_long' | 'image_too_many_pixels' | 'unsupported_media' | 'media_not_found' | 'invalid_media_set' | 'request_too_large' | 'export_too_large' | 'service_unavailable' | 'internal_error';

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
 * RefreshTokenRequest
 */
export type RefreshTokenRequest = {
    /**
     * Refreshtoken
     */
    refreshToken: string;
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
     * Where the server can send codes.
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
