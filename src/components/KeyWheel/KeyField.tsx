import { useField } from 'formik';
import type { CamelotKey } from '../../models/camelot';
import type { ColorName } from '../../theme/themes';
import { KeyWheel } from './KeyWheel';

/** The key wheel as the formik field `key`. */
export function KeyField({ gapColor }: { gapColor: ColorName }) {
  const [{ value }, , { setValue }] = useField<CamelotKey>('key');
  return <KeyWheel value={value} gapColor={gapColor} onChange={setValue} />;
}
