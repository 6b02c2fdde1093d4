/** @import { User, UserInput } from '../../../domain/accounts/admin-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { canChangeEmail, canGiveRole } from '../../../domain/accounts/admin-rules.js';
import { userInput } from '../../../domain/accounts/admin-schemas.js';
import { GENDERS } from '../../../domain/fields.js';
import { can } from '../../../domain/permissions.js';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/layout/Section';
import { Segments } from '../../components/controls/Segments';
import { useMembership } from '../../data/session/actor';
import { useRoles } from '../../data/queries/roles';
import { useSession } from '../../data/session/session';
import { useCreateUser, useChangeUser, useUser } from '../../data/queries/users';
import { useT } from '../../i18n/translate';
import { FormScreen, patchOver } from './FormScreen';
import { WhenLoaded } from './WhenLoaded';

/** @type {(user: User) => UserInput} */
const editable = ({ fullName, email, gender, roleId }) => ({ fullName, email, gender, roleId });

/**
 * @param {object} props
 * @param {User} [props.user] Left out for a new one.
 * @param {(values: UserInput, edited: Partial<UserInput>) => Promise<string>} props.onSubmit
 */
function UserForm({ user, onSubmit }) {
  const t = useT();
  const here = useMembership();
  const form = useForm({
    resolver: zodResolver(userInput),
    defaultValues: user
      ? editable(user)
      : { fullName: '', email: '', roleId: '', councilId: here.council.id },
  });
  const { control } = form;
  const gender = useController({ control, name: 'gender' });
  const [councilId, roleId] = useWatch({ control, name: ['councilId', 'roleId'] });

  const councils = (useSession().user?.memberships ?? []).filter((it) => can(it, 'admin.users'));
  const giver = councils.find(({ council }) => council.id === councilId) ?? here;
  const roles = useRoles(councilId);
  const offered = (roles.data ?? []).filter(
    (role) => canGiveRole(giver, role) || role.id === user?.roleId,
  );
  const role = offered.find(({ id }) => id === roleId);
  const title = role && gender.field.value && (role.titles[gender.field.value] ?? role.name);
  const roleHint = can(giver, 'admin.roles') ? undefined : t('admin.errors.role_beyond_own');

  /** @type {(name: keyof UserInput) => [string, string | undefined]} */
  function describe(name) {
    if (name === 'fullName') return [t('users.user.fullName'), user?.fullName];
    if (name === 'email') return [t('admin.email'), user?.email];
    if (name === 'roleId') return [t('admin.role'), user?.roleName];
    return [t('users.user.gender'), user && t(`users.user.genders.${user.gender}`)];
  }

  return (
    <FormScreen
      form={form}
      saved={user && editable(user)}
      describe={describe}
      title={t(user ? 'users.user.edit' : 'users.new')}
      submitLabel={t(user ? 'common.save' : 'users.user.create')}
      onSubmit={onSubmit}
    >
      <Section padded>
        <TextField
          control={control}
          name="fullName"
          label={t('users.user.fullName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="email"
          label={t('admin.email')}
          hint={t(user ? 'users.user.emailChangeHint' : 'users.user.emailHint')}
          disabled={user && !canChangeEmail(here)}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <FieldFrame
          label={t('users.user.gender')}
          hint={t('users.user.genderHint')}
          error={gender.fieldState.error}
        >
          <Segments
            label={t('users.user.gender')}
            options={GENDERS.map((value) => ({ value, label: t(`users.user.genders.${value}`) }))}
            value={gender.field.value}
            onChange={gender.field.onChange}
          />
        </FieldFrame>
        {!user && (
          <SelectField
            control={control}
            name="councilId"
            label={t('admin.councilLabel')}
            options={councils.map(({ council }) => ({ value: council.id, label: council.name }))}
            disabled={councils.length < 2}
          />
        )}
        <SelectField
          control={control}
          name="roleId"
          label={t('admin.role')}
          hint={title ? t('users.user.shownAs', { title }) : roleHint}
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
          disabled={!roles.data}
        />
        {!roles.data && <ErrorCallout error={roles.error} />}
      </Section>
    </FormScreen>
  );
}

export function NewUserScreen() {
  const t = useT();
  const create = useCreateUser();
  /** @param {UserInput} values */
  async function save(values) {
    const { email, invitation } = await create.mutateAsync(values);
    return t(`users.invitation.${invitation ?? 'sending'}`, { email });
  }
  return <UserForm onSubmit={save} />;
}

/** @param {{ route: { params: { id: string } } }} props */
export function EditUserScreen({ route }) {
  const t = useT();
  const query = useUser(route.params.id);
  const change = useChangeUser(route.params.id);
  /** @param {Partial<UserInput>} edited @param {User} user */
  async function save(edited, user) {
    const { email, invitation } = await change.mutateAsync(patchOver(edited, user));
    return edited.email && invitation
      ? t(`users.invitation.${invitation}`, { email })
      : t('common.saved');
  }
  return (
    <WhenLoaded title={t('users.user.edit')} query={query}>
      {(user) => <UserForm user={user} onSubmit={(_values, edited) => save(edited, user)} />}
    </WhenLoaded>
  );
}
