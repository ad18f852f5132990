import { msg } from '@erp/domain/core/text';

export const pushWords = {
  why: msg(
    'Biết ngay khi có việc cần duyệt, kết quả yêu cầu hoặc cảnh báo, kể cả lúc khóa màn hình.',
    'Hear at once of things to approve, decisions and alerts, even on the lock screen.',
  ),
  allow: msg('Bật thông báo', 'Turn on notifications'),
};
