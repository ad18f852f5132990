import { msg } from '@erp/domain/core/text';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Empty } from '../../ui/states';

const title = msg('Vai trò của bạn không được xem các số liệu này', 'Your role may not see these figures');
const detail = msg('Nếu bạn cần, hãy hỏi quản trị viên.', 'If you need them, ask your administrator.');

export const HiddenFigures = () => <Empty icon={EyeOff} tone="quiet" title={title} detail={detail} />;
