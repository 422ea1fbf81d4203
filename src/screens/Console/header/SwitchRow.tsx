import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { usePlatform } from '../../../contexts/AppServicesContext';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { device } = usePlatform();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        device.playHaptic('selection');
        onChange(!isOn);
      }}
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
