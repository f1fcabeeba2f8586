import { ActivityIndicator } from 'react-native';
import { useDataExport } from '../../hooks/account/usePersonalData';
import { useTheme } from '../../hooks/theme/useTheme';
import ListRow from '../ui/ListRow';

type Props = { subtitle?: string };

export default function DataExportRow({ subtitle }: Props) {
  const { colors } = useTheme();
  const dataExport = useDataExport();

  return (
    <ListRow
      icon="tray-arrow-down"
      title="Download my data"
      subtitle={dataExport.isPending ? 'Preparing your file…' : subtitle}
      trailing={
        dataExport.isPending ? (
          <ActivityIndicator color={colors.textMuted} aria-hidden />
        ) : undefined
      }
      isDisabled={dataExport.isPending}
      onPress={dataExport.mutate}
    />
  );
}
