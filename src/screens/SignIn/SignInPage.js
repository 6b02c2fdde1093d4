/** @import { ReactNode } from 'react' */
/** @import { Action } from '../../components/controls/ActionButton' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/controls/ActionButton';
import { Muted } from '../../components/text/Muted';
import { ProductMark } from '../../components/ProductMark';
import { Screen } from '../../components/layout/Screen';
import { limitedGrowth, space } from '../../components/theme/theme';
import { useT } from '../../i18n/translate';

/**
 * The frame of both steps. The button follows its field, where it stays above the keyboard.
 * @param {object} props
 * @param {string} props.heading
 * @param {string} props.intro
 * @param {Action} props.action
 * @param {ReactNode} props.below
 * @param {() => void} [props.onBack]
 * @param {ReactNode} props.children
 */
export function SignInPage({ heading, intro, action, below, onBack, children }) {
  const t = useT();
  return (
    <Screen title={t('common.productName')} onBack={onBack}>
      <View style={styles.form}>
        <ProductMark size={56} />
        <View style={styles.heading}>
          <Text variant="headlineLarge" role="heading" aria-level={2} {...limitedGrowth}>
            {heading}
          </Text>
          <Muted variant="bodyLarge">{intro}</Muted>
        </View>
        {children}
        <ActionButton mode="contained" {...action} />
        {below}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 400, margin: 'auto', padding: space.sm, gap: space.lg },
  heading: { gap: space.xs },
});
