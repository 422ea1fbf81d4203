import { useImportGuard } from '../../hooks/library/useImportGuard';
import { Button } from '../Button';

interface AddTrackButtonsProps {
  onOpen(routeName: 'Import' | 'Generate'): void;
}

export function AddTrackButtons({ onOpen }: AddTrackButtonsProps) {
  const checkImportAllowed = useImportGuard();
  return (
    <>
      <Button
        variant="accent"
        icon="tray-arrow-down"
        label="Import a song"
        onPress={() => checkImportAllowed() && onOpen('Import')}
      />
      <Button
        icon="creation"
        label="Generate a track"
        onPress={() => onOpen('Generate')}
      />
    </>
  );
}
