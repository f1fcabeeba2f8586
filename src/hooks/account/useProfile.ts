import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  getProfile,
  reverseGeocode,
  updateProfile,
  verifyEmail,
  verifyPhone,
  type ContactKind,
  type PlaceResult,
  type UpdateProfileRequest,
  type UserResponse,
} from '../../api/generated';
import { refreshQueries } from '../../api/queryClient';
import { setCurrentUser, useCurrentUser } from '../../stores/sessionStore';
import { accountKeys } from './accountKeys';

const PROFILE_MUTATION_OPTIONS = {
  onSuccess: ({ data }: { data: UserResponse }) => setCurrentUser(data),
  // The server may have applied a request whose response was lost.
  onError() {
    refreshQueries(accountKeys.profile);
  },
};

/** Returns the session's user, and refreshes it while the screen has focus. */
export function useProfile(): UserResponse | undefined {
  const user = useCurrentUser();
  useQuery({
    queryKey: accountKeys.profile,
    queryFn: async ({ signal }) => {
      const { data } = await getProfile({ signal });
      setCurrentUser(data);
      return data;
    },
    enabled: user !== undefined,
    // A suspension can be lifted at any time.
    ...(user?.isSuspended && { staleTime: 0 }),
    // Leaving aborts the request, so a late response cannot undo an edit.
    subscribed: useIsFocused(),
  });
  return user;
}

export function useProfileUpdate() {
  return useMutation({
    mutationFn: (body: UpdateProfileRequest) => updateProfile({ body }),
    ...PROFILE_MUTATION_OPTIONS,
  });
}

export function useHomeAreaUpdate() {
  return useMutation({
    mutationFn: async (place: PlaceResult) => {
      // Typed coordinates carry their area's name, and must not be stored exactly.
      const { data: area } = await reverseGeocode({
        query: { lat: place.lat, lng: place.lng },
      });
      const { areaName, lat, lng } =
        area.areaName === place.areaName ? area : place;
      return updateProfile({
        body: { homeArea: areaName, homePoint: { lat, lng } },
      });
    },
    ...PROFILE_MUTATION_OPTIONS,
  });
}

export function useContactVerification(kind: ContactKind) {
  return useMutation({
    mutationFn: ({ address, code }: { address: string; code: string }) =>
      kind === 'phone'
        ? verifyPhone({ body: { phone: address, code } })
        : verifyEmail({ body: { email: address, code } }),
    ...PROFILE_MUTATION_OPTIONS,
  });
}
