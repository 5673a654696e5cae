import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { radioInputSource, type LiveSource } from '../../state/controller/liveData';
import { useLiveSelection } from '../../state/controller/useLiveData';
import { useWorkspace } from '../../state/useWorkspace';
import { Chip } from '../Chip';
import { Row } from '../Stack';

const APPEARANCES = {
  live: { icon: 'access-point', color: 'success' },
  noSignal: { icon: 'access-point-off', color: 'warning' },
  waiting: { icon: 'timer-sand', color: 'textSecondary' },
  stopped: { icon: 'pause', color: 'textSecondary' },
  failed: { icon: 'alert-outline', color: 'warning' },
} as const;

interface LiveNoticeProps<Value> {
  readonly source: LiveSource<Value>;
  readonly hasSignal?: (value: Value) => boolean;
  readonly isOnCard?: boolean;
}

/** Says whether a feed is live, or why not. Renders nothing in Review. */
export function LiveNotice<Value>({ source, hasSignal, isOnCard }: LiveNoticeProps<Value>) {
  const { t } = useTranslation();
  const { session } = useWorkspace();
  const status = useLiveSelection(source, (state) =>
    state.status === 'live' && hasSignal?.(state.value) === false ? 'noSignal' : state.status,
  );
  const errorText = useLiveSelection(source, (state) =>
    state.status === 'failed' ? describeError(state.error) : null,
  );
  if (!session) return null;
  return (
    <Row>
      <Chip
        {...APPEARANCES[status]}
        label={errorText ?? t(`radio.feed.${status}`)}
        isOnCard={isOnCard}
      />
    </Row>
  );
}

export function RadioSignalNotice({ isOnCard }: { readonly isOnCard?: boolean }) {
  return (
    <LiveNotice
      source={radioInputSource}
      hasSignal={(input) => input.hasSignal}
      isOnCard={isOnCard}
    />
  );
}
