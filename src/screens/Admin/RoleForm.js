/** @import { Role } from '../../../domain/accounts/admin-schemas.js' */
/** @import { Flag } from '../../../domain/permissions.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiDeleteOutline } from '@mdi/js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { roleInput } from '../../../domain/accounts/admin-schemas.js';
import { FLAGS } from '../../../domain/permissions.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { Callout } from '../../components/layout/Callout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { TextField } from '../../components/form/TextField';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { CheckboxRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useMembership } from '../../data/session/actor';
import { useDeleteRole, useRole, useSaveRole } from '../../data/queries/roles';
import { useT } from '../../i18n/translate';
import { FormScreen, patchOver } from './FormScreen';
import { WhenLoaded } from './WhenLoaded';

const AREAS = /** @type {const} */ (['task', 'case', 'finance', 'data', 'admin']);

/** @param {{ value: Flag[], onChange: (flags: Flag[]) => void }} props */
function Permissions({ value, onChange }) {
  const t = useT();
  return AREAS.map((area) => (
    <Section key={area} title={t(`permissions.areas.${area}`)}>
      {FLAGS.filter((flag) => flag.startsWith(`${area}.`)).map((flag) => (
        <CheckboxRow
          key={flag}
          title={t(`permissions.${flag}.name`)}
          description={t(`permissions.${flag}.hint`)}
          checked={value.includes(flag)}
          onChange={() => onChange(xor(value, [flag]).sort())}
        />
      ))}
    </Section>
  ));
}

/** @param {{ role: Role, onDeleted: () => void }} props */
function DeleteRole({ role, onDeleted }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const remove = useDeleteRole(role.id);
  if (role.members > 0) return <Muted>{t('admin.roles.inUse', { count: role.members })}</Muted>;

  function onSuccess() {
    setAsking(false);
    showMessage(t('admin.roles.deleted'));
    onDeleted();
  }
  const label = t('admin.roles.delete');
  return (
    <>
      <ActionButton
        label={label}
        icon={mdiDeleteOutline}
        destructive
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={label}
        message={t('admin.roles.deleteMessage', { name: role.name })}
        confirmLabel={t('admin.delete')}
        destructive
        loading={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(undefined, { onSuccess })}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

/** @param {{ role?: Role }} props */
function RoleForm({ role }) {
  const t = useT();
  const save = useSaveRole(role?.id);
  const isOwn = useMembership().roleId === role?.id;
  const values = {
    name: role?.name ?? '',
    permissions: [...(role?.permissions ?? [])].sort(),
    titles: { male: role?.titles.male ?? '', female: role?.titles.female ?? '' },
  };
  const form = useForm({ resolver: zodResolver(roleInput), defaultValues: values });
  const titles = Object.values(values.titles).filter(Boolean).join(' / ');
  const { control } = form;
  const { value, onChange } = useController({ control, name: 'permissions' }).field;

  return (
    <FormScreen
      form={form}
      saved={role && values}
      describe={(name) =>
        name === 'name' ? [t('admin.roles.name'), values.name] : [t('common.clash.titles'), titles]
      }
      title={role?.name ?? t('admin.roles.new')}
      submitLabel={t('common.save')}
      onSubmit={async (input, edited) => {
        await save.mutateAsync(role ? patchOver(edited, role) : input);
        return t('common.saved');
      }}
    >
      {(leave) => (
        <>
          {isOwn && <Callout tone="warning">{t('admin.roles.own')}</Callout>}
          <Section padded>
            <TextField control={control} name="name" label={t('admin.roles.name')} />
            <TextField control={control} name="titles.male" label={t('admin.roles.male')} />
            <TextField
              control={control}
              name="titles.female"
              label={t('admin.roles.female')}
              hint={t('admin.roles.titleHint')}
            />
          </Section>
          <Muted>{t('admin.roles.baseline')}</Muted>
          <Permissions value={value} onChange={onChange} />
          {role && <DeleteRole role={role} onDeleted={leave} />}
        </>
      )}
    </FormScreen>
  );
}

export function NewRoleScreen() {
  return <RoleForm />;
}

/** @param {{ route: { params: { id: string } } }} props */
export function EditRoleScreen({ route }) {
  const t = useT();
  return (
    <WhenLoaded title={t('admin.role')} query={useRole(route.params.id)}>
      {(role) => <RoleForm role={role} />}
    </WhenLoaded>
  );
}
