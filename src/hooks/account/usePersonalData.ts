import { useMutation } from '@tanstack/react-query';
import { deleteAccount, exportAccountData } from '../../api/generated';
import { getServices } from '../../services/registry';
import { signOut } from '../../services/signOut';
import { showErrorToast, showToast } from '../../stores/toastStore';

export function useDataExport() {
  return useMutation({
    mutationFn: async () => {
      const { data } = await exportAccountData();
      await getServices().sharing.shareFile({
        fileName: 'dawuro-my-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
    onError: showErrorToast,
  });
}

export function useAccountDeletion() {
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: async () => {
      await signOut();
      showToast('Your account has been deleted.');
    },
  });
}
