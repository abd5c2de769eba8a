import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useServices } from '../Root/ServicesContext';
import { usePicker } from './usePicker';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Lens, PickerNotice } from './PickerParts';

/** Reads a QR code with the camera. It shows nothing where the camera port has no scanner. */
export function ScanCodeButton({ onCode }: { onCode: (text: string) => void }): ReactElement | null {
  const { t } = useWords();
  const { CodeScanner } = useServices().ports.camera;
  const picker = usePicker();
  if (!CodeScanner) return null;

  function found(text: string): void {
    picker.close();
    onCode(text);
  }

  return (
    <>
      <Button kind="secondary" icon="qrcode-scan" label={t('media.scanCode')} onPress={picker.openCamera} />
      <PickerNotice step={picker.step} />
      {picker.step.name === 'camera' && (
        <Dialog title={t('media.scanCode')} onCancel={picker.close}>
          <Lens onError={picker.reportCameraFault}>
            <CodeScanner onCode={found} onError={picker.reportCameraFault} />
          </Lens>
        </Dialog>
      )}
    </>
  );
}
