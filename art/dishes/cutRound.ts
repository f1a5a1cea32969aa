import * as k from '../kit';

/** A thick round, such as a tortilla or a tart, that is served in wedges. */
export interface Round {
  top: k.Part;
  radius: number;
  depth: number;
  crust: string;
  /** What a cut shows: a level band along the x axis, from 0 to the radius. */
  inside: k.Part;
}

const GAP = { from: -8, to: 44 };

/** Leans a little, so that its crust and the cut at `to` show. */
function portion({ top, radius, depth, crust, inside }: Round, from: number, to: number) {
  const sector = (reach: number) =>
    k.shape(
      `M0 0L${k.polar(reach, from)}A${reach} ${reach} 0 ${to - from > 180 ? 1 : 0} 1 ${k.polar(reach, to)}Z`,
      crust,
    );
  const [leanX, leanY] = k.polar(depth, 104);
  const [tipX, tipY] = k.polar(radius - 4, to);
  const side = k.group(
    ...k.times(13, (step) => sector(radius).at((leanX * step) / 12, (leanY * step) / 12)),
  );
  const cut = k.shape(`M0 0L${tipX} ${tipY}l${leanX} ${leanY}L${leanX} ${leanY}Z`, '#000000');
  return k.group(
    side.mottle(k.darker(crust), 26, 0.4, 0.5).puff(7).shadow(7),
    inside.at(leanX / 2, leanY / 2, to).within(cut),
    top
      .seed('top')
      .within(sector(radius + 20))
      .shadow(1.5, k.darker(crust), 0.35),
  );
}

export const withWedgeCut = (round: Round) =>
  k
    .group(
      portion(round, GAP.to, GAP.from + 360),
      portion(round, GAP.from, GAP.to).at(...k.polar(round.radius * 0.42, 30)),
    )
    .at(-round.radius * 0.1, -round.depth / 2);
