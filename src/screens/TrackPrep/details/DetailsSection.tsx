import { useState } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { VocalSelector } from '../../../components/VocalSelector';
import { getKeyName } from '../../../models/camelot';
import { Divider, Panel } from '../../../theme/layout';
import { useEditor } from '../EditorContext';
import { KeyDialog } from './KeyDialog';
import { TitleDialog } from './TitleDialog';

export function DetailsSection() {
  const { draft, dispatch } = useEditor();
  const { title, key, isVocal } = draft.values;
  const [dialogName, setDialogName] = useState<'title' | 'key' | null>(null);
  const closeDialog = () => setDialogName(null);
  const editIcon = (
    <Icon name="pencil-outline" size={22} color="textSecondary" />
  );

  return (
    <Section title="Details">
      <Panel>
        <ListRow
          title="Title"
          detail={title}
          accessory={editIcon}
          onPress={() => setDialogName('title')}
        />
        <Divider />
        <ListRow
          title="Key"
          detail={`${key}, ${getKeyName(key)}`}
          accessory={editIcon}
          onPress={() => setDialogName('key')}
        />
      </Panel>
      <VocalSelector
        isVocal={isVocal}
        onChange={value =>
          dispatch({ type: 'setDetails', details: { isVocal: value } })
        }
      />
      {dialogName === 'title' && <TitleDialog onClose={closeDialog} />}
      {dialogName === 'key' && <KeyDialog onClose={closeDialog} />}
    </Section>
  );
}
