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
import { setCurrentUser, useCurrentUser } from '../../stores/sessionStore';
import { accountKeys } from './accountKeys';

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
    onSuccess: ({ data }) => setCurrentUser(data),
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
    onSuccess: ({ data }) => setCurrentUser(data),
  });
}

export function useContactVerification(kind: ContactKind) {
  return useMutation({
    mutationFn: ({ address, code }: { address: string; code: string }) =>
      kind === 'phone'
        ? verifyPhone({ body: { phone: address, code } })
        : verifyEmail({ body: { email: address, code } }),
    onSuccess: ({ data }) => setCurrentUser(data),
  });
}
