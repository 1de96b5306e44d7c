import { useRef, useState } from 'react';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { Footer } from '../../../Control/Footer';
import { FormScrollView } from '../../../Control/FormScrollView';
import { Notice } from '../../../Control/Notice';
import { TextField } from '../../../Control/TextField';
import { isAdmin } from '../../../Domain/Account/roles';
import { validateMember } from '../../../Domain/Account/validateAccount';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { memberEndpoints } from '../../../Redux/Endpoints/memberEndpoints';
import { showToast } from '../../../Utils/toast';
import { LeaveGuard } from '../../Shared/LeaveGuard';
import { MemberAccess } from './MemberAccess';
import { RolePicker } from './RolePicker';
import { TemporaryPasswordSheet } from './TemporaryPasswordSheet';

const MAX_NAME_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const BLANK_MEMBER = { displayName: '', email: '', role: 'technician' };

export const MemberForm = ({ member, otherMembers, onDone }) => {
  const isCurrentUser = useUser().id === member?.id;
  const scrollRef = useRef(null);
  const [addMember, isAdding] = useCommand(memberEndpoints.addMember);
  const [updateMember, isUpdating] = useCommand(memberEndpoints.updateMember);
  const [changes, setChanges] = useState({});
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const [credentials, setCredentials] = useState(null);

  const fields = { ...(member ?? BLANK_MEMBER), ...changes };
  const errors = validateMember(fields, otherMembers);
  const isOnlyAdmin =
    isCurrentUser &&
    !otherMembers.some(other => other.isActive && isAdmin(other));
  const getFieldProps = key => ({
    value: fields[key],
    error: isShowingErrors && errors[key],
    onChangeText: text => setChanges(current => ({ ...current, [key]: text })),
  });

  const handleSave = () => {
    const hasErrors = Object.keys(errors).length > 0;
    setIsShowingErrors(hasErrors);
    if (hasErrors) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (member) {
      updateMember({ id: member.id, ...changes }, () => {
        showToast('Member saved');
        onDone();
      });
    } else {
      addMember(fields, setCredentials);
    }
  };

  return (
    <>
      <FormScrollView ref={scrollRef}>
        {member?.isActive === false && (
          <Notice
            tone="neutral"
            icon="account-off-outline"
            title="Deactivated."
            message="They cannot sign in. Their surveys are kept."
          />
        )}
        <Card>
          <TextField
            isRequired
            label="Name"
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            {...getFieldProps('displayName')}
          />
          <TextField
            isRequired
            label="E-mail"
            help="They sign in with it. Tussock sends no mail."
            maxLength={MAX_EMAIL_LENGTH}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...getFieldProps('email')}
          />
        </Card>
        {isOnlyAdmin ? (
          <Notice
            tone="neutral"
            icon="shield-account-outline"
            title="You are the only admin."
            message="Make someone else an admin before you change your role."
          />
        ) : (
          <RolePicker
            value={fields.role}
            onChange={role => setChanges({ ...changes, role })}
          />
        )}
        {member && !isCurrentUser && <MemberAccess member={member} />}
      </FormScrollView>
      <Footer>
        <Button
          label={member ? 'Save member' : 'Add to team'}
          isBusy={isAdding || isUpdating}
          onPress={handleSave}
        />
      </Footer>
      {credentials && (
        <TemporaryPasswordSheet {...credentials} onClose={onDone} />
      )}
      <LeaveGuard isActive={Object.keys(changes).length > 0} />
    </>
  );
};
