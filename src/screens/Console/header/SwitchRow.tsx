import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        accessory={
          <Icon
            name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
            color={isOn ? 'accent' : 'textSecondary'}
            size={44}
          />
        }
      />
    </Touchable>
  );
}
