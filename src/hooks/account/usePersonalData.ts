import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errorMessages';
import { deleteAccount, exportAccountData } from '../../api/generated';
import { getServices } from '../../services/registry';
import { signOut } from '../../services/signOut';
import { showToast } from '../../stores/toastStore';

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
    onError: error => showToast(getErrorMessage(error), 'error'),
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
