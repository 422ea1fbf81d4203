import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { BANNER_TONES } from '../../../components/Banner';
import { FadeInView } from '../../../components/FadeInView';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { SECTION_GAP } from '../consoleLayout';
import { ConsoleText } from '../controls/ConsoleText';
import { useNotice } from './useNotice';

const MESSAGE_DURATION_MS = 5000;
const OFFER_DURATION_MS = 15_000;
const BAR_HEIGHT = TOUCH_TARGET_SIZE + 2;

const Bar = styled(FadeInView)`
  position: absolute;
  flex-direction: row;
  align-items: center;
  align-self: center;
  max-width: 96%;
  height: ${BAR_HEIGHT}px;
  padding-left: 12px;
  gap: 0px;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radii.large}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Message = styled(ConsoleText)`
  flex-shrink: 1;
  margin: 0px 8px;
`;

const Action = styled(Touchable)`
  min-width: ${TOUCH_TARGET_SIZE}px;
  height: ${TOUCH_TARGET_SIZE}px;
  padding: 0px 10px;
  align-items: center;
  justify-content: center;
`;

/** Shows messages and offers over the waveforms, where they cover no button. */
export function NoticeBar() {
  const { layout, store } = useConsole();
  const notice = useStore(store, state => state.notice);
  const showNotice = useNotice();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const durationMs = notice.actions ? OFFER_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => showNotice(null), durationMs);
    return () => clearTimeout(timer);
  }, [notice, showNotice]);

  if (!notice) return null;
  const { icon, color } = BANNER_TONES[notice.tone];
  const top =
    layout.headerHeight +
    SECTION_GAP +
    (layout.waveformsHeight - BAR_HEIGHT) / 2;
  return (
    <Bar role="alert" style={{ top }}>
      <Icon name={icon} color={color} size={20} />
      <Message variant="message" numberOfLines={2}>
        {notice.message}
      </Message>
      {notice.actions?.map(({ label, onPress }) => (
        <Action
          key={label}
          onPress={() => {
            showNotice(null);
            onPress();
          }}
        >
          <ConsoleText variant="title" color="accent">
            {label}
          </ConsoleText>
        </Action>
      ))}
      <Action aria-label="Dismiss" onPress={() => showNotice(null)}>
        <Icon name="close" color="textSecondary" size={20} />
      </Action>
    </Bar>
  );
}
