import { msg, type Text } from '../core/text';

/** Offered as one tap. Any other words are a reason too. */
export const usualReasons = {
  running: [],
  idle: [msg('Hết ca', 'End of shift'), msg('Chưa có lệnh', 'No order')],
  stopped: [
    msg('Hỏng máy', 'Breakdown'),
    msg('Thiếu vật tư', 'Out of materials'),
    msg('Mất điện', 'Power cut'),
    msg('Thiếu người', 'Short of staff'),
  ],
  maintenance: [
    msg('Bảo trì định kỳ', 'Planned service'),
    msg('Vệ sinh máy', 'Cleaning'),
    msg('Đổi sản phẩm', 'Changeover'),
  ],
  scrap: [
    msg('Lỗi máy', 'Machine fault'),
    msg('Lỗi nguyên liệu', 'Bad material'),
    msg('Lỗi thao tác', 'Operator error'),
    msg('Chạy thử đầu ca', 'Start-up'),
  ],
} satisfies Record<string, Text[]>;

export const reasonsByWords = new Map(
  Object.values(usualReasons)
    .flat()
    .flatMap((reason) => Object.values(reason).map((words) => [words, reason] as const)),
);

/** A usual reason reads in each person's language, whichever it was entered in. */
export const reasonText = (reason: string): Text | string => reasonsByWords.get(reason) ?? reason;
