import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../../context/runtime';
import { usePullToRefresh } from '../../hooks/shared/usePullToRefresh';
import type { Failure } from '../../services/http';
import { colors } from '../../theme';
import { EmptyState, type EmptyStateProps } from '../shared/EmptyState';
import { Notice } from '../shared/Notice';

const NEVER_SAVED: EmptyStateProps = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'Not saved on this phone',
  text: 'Connect once to load it.',
};

interface Props {
  failure: Failure | undefined;
  /** For one section of a screen. */
  compact?: boolean;
}

/** Stands in for data that is not there: it is loading, was never saved, or could not be loaded. */
export function NoData({ failure, compact }: Props): ReactElement {
  const online = useOnline();
  const { refreshing, onRefresh } = usePullToRefresh();
  if (refreshing || (online && !failure)) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size={compact ? 'small' : 'large'}
        color={colors.primary}
        style={!compact && styles.spinner}
      />
    );
  }

  const state: EmptyStateProps = failure?.status
    ? {
        icon: 'alert-circle-outline',
        tone: 'bad',
        title: 'This could not be loaded',
        text: failure.problem.message,
      }
    : NEVER_SAVED;
  if (compact)
    return (
      <Notice
        tone={state.tone}
        icon={state.icon}
        text={`${state.title}. ${state.text}`}
        onPress={onRefresh}
      />
    );
  return <EmptyState {...state} action={{ label: 'Retry', icon: 'refresh', onPress: onRefresh }} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 48 } });
