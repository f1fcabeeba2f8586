// @ts-nocheck

export { checkHealth, type Options, refreshSession, signIn, signOut, signUp } from './sdk.gen';
export type { CheckHealthData, CheckHealthError, CheckHealthErrors, CheckHealthResponse, CheckHealthResponses, ClientOptions, ContactKind, ErrorCode, ErrorResponse, Point, RefreshSessionData, RefreshSessionError, RefreshSessionErrors, RefreshSessionResponse, RefreshSessionResponses, RefreshTokenRequest, SessionResponse, SignInData, SignInError, SignInErrors, SignInRequest, SignInResponse, SignInResponses, SignOutData, SignOutError, SignOutErrors, SignOutResponse, SignOutResponses, SignUpData, SignUpError, SignUpErrors, SignUpRequest, SignUpResponse, SignUpResponses, UserResponse } from './types.gen';
