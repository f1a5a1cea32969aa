import * as k from '../kit';

const SKIN = '#d6ad72';

export const gingerRoot = () =>
  k
    .group(
      k
        .shape(
          'M-78-14Q-50-26-26-20Q-26-58-2-58Q20-56 18-28Q34-30 44-46Q66-60 74-38Q76-24 66-14Q98-10 94 12Q88 32 56 30Q30 44 0 36Q-40 46-78 34Z',
          SKIN,
        )
        .rough(16, 0.2),
      k.line(
        'M-52-18Q-42 10-52 38M-24-14Q-14 10-24 38M14-16Q24 10 14 36M56-6Q64 12 56 28M-22-36Q-4-42 16-36M42-36L64-22',
        '#a87c44',
        2,
      ),
      k.oval(13, 25, '#f6e08c').at(-78, 10),
    )
    .puff(6)
    .shadow(7);
