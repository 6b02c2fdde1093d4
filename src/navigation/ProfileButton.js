import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Avatar } from '../components/people/Avatar';
import { touchTarget } from '../components/theme/theme';
import { useMembership } from '../data/session/actor';
import { useT } from '../i18n/translate';

export function ProfileButton() {
  const t = useT();
  const navigation = useNavigation();
  const { fullName } = useMembership();
  return (
    <TouchableRipple
      role="button"
      aria-label={t('common.profile')}
      borderless
      onPress={() => navigation.navigate('Profile')}
      style={styles.button}
    >
      <Avatar name={fullName} size={34} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
