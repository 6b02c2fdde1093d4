/** @import { ReactNode } from 'react' */
/** @import { Action } from '../controls/ActionButton' */
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiFileSearchOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';
import { useErrorText, useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { Muted } from '../text/Muted';
import { space, useAppTheme } from '../theme/theme';

/** @typedef {{ icon: string, title: string, body?: string, action?: Action | false }} Empty */

export function Loading() {
  const t = useT();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </View>
  );
}

/**
 * Says why there is nothing here, and what to do next.
 * @param {Empty} props
 */
export function EmptyState({ icon, title, body, action }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.centre}>
      <View style={[styles.disc, { backgroundColor: colors.secondaryContainer }]}>
        <Icon source={icon} size={28} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {body ? <Muted style={styles.text}>{body}</Muted> : null}
      {action && <ActionButton mode="contained-tonal" style={styles.action} {...action} />}
    </View>
  );
}

/**
 * A read that failed: offline, gone, or anything else.
 * @param {{ error: unknown, onRetry?: () => unknown }} props
 */
export function ErrorState({ error, onRetry }) {
  const t = useT();
  const errorText = useErrorText();
  /** @type {{ kind?: string }} */
  const { kind } = error ?? {};
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  if (kind === 'offline') {
    const title = t('common.connectionNeeded');
    const body = t('common.offlineHint');
    return <EmptyState icon={mdiCloudOffOutline} title={title} body={body} action={action} />;
  }
  if (kind === 'not_found') {
    const title = t('common.notFound');
    return <EmptyState icon={mdiFileSearchOutline} title={title} body={t('common.notFoundHint')} />;
  }
  const title = t('common.loadFailed');
  const body = errorText(error);
  return <EmptyState icon={mdiAlertCircleOutline} title={title} body={body} action={action} />;
}

/**
 * Shows a query's data, or else its loading, offline or error state.
 * @template Data
 * @param {object} props
 * @param {{ data: Data | undefined, error: unknown, refetch: () => unknown }} props.query
 * @param {(data: Data) => ReactNode} props.children
 */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
}

/**
 * For a list that is drawn in place: its loading, error or empty state, for as long as it has no row.
 * @param {object} props
 * @param {{ items: unknown[], isPending: boolean, error: unknown, refetch: () => unknown }} props.list
 * @param {ReactNode} props.children The empty state.
 */
export function WithoutRows({ list: { items, isPending, error, refetch }, children }) {
  if (items.length > 0) return null;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return isPending ? <Loading /> : children;
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    gap: space.xs,
  },
  disc: { padding: space.lg, borderRadius: 30, marginBottom: space.sm },
  text: { textAlign: 'center', maxWidth: 360 },
  action: { marginTop: space.md },
});
