import { msg } from '@erp/domain/core/text';
import { roleLabel } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMember } from '../../data/use-client';
import { Screen } from '../../kit/screen';
import { Slot } from '../../kit/screen-at';
import { Group } from '../../ui/group';
import { Fact, Row } from '../../ui/row';
import { LanguageChoice, languageLabel } from './language-choice';
import { profileLabel } from './routes';
import { SignOutButton } from './sign-out-button';

export default function ProfileScreen() {
  const { user, role, company } = useMember();
  return (
    <Screen title={profileLabel} width="form">
      <Group>
        <Row icon={UserRound} title={user.fullName} detail={user.email} />
        <Fact label={roleLabel} value={standardName(role.name)} />
        <Fact label={msg('Công ty', 'Company')} value={company.name} />
      </Group>
      <Group title={languageLabel} padded>
        <LanguageChoice />
      </Group>
      <Slot name="profile" />
      <SignOutButton kind="danger" />
    </Screen>
  );
}
