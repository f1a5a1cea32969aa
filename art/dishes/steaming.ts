import * as k from '../kit';

/** Foil crimped over a bowl of the usual size. */
export const foilCover = () =>
  k
    .group(
      k.blob(262, k.diagonal('#f6f8fa', '#b9c0c8', '#eef1f4', '#a2aab3'), 0.045, 44),
      k.scatter(
        70,
        220,
        k.shape('M-44 0L6-20L40 12Z', '#ffffff50'),
        k.shape('M-40 6L0-14L46 0Z', '#6b768424'),
      ),
      k.hoop(226, '#ffffffb0', 7),
      k.ring(
        34,
        244,
        k.varied((random) => k.line('M-12 0H12', '#7d8690', 3).turn(random.around(35))),
      ),
    )
    .shadow(8);

/** A rack standing in water, to go inside a pot. */
export const steamingRack = (boil: k.Boil) =>
  k.group(
    k.water(boil),
    k
      .group(
        k.row(11, 36, k.box(6, 400, 0, '#8a8e90')).within(k.disc(196, '#000000')),
        k.hoop(196, '#8a8e90', 9),
      )
      .gloss(2)
      .shadow(5),
  );

/** Steamed smooth, to fill a bowl. */
export const silkenCustard = (colour: string) =>
  k.group(
    k.disc(210, k.darker(colour, 0.16)),
    k.disc(207, k.radial(k.lighter(colour, 0.25), [colour, 0.85], k.mix(colour, '#e09a20', 0.35))),
    k
      .group(k.arc(178, 200, 250, '#ffffffb0', 12), k.arc(184, 20, 60, '#ffffff70', 7))
      .blur(4)
      .upright(),
  );
