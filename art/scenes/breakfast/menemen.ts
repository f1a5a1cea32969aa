import * as k from '../../kit';

const PULP = '#e04a24';
const COPPER = k.diagonal('#f0a878', '#b85f30', '#e2905a', '#8f421e');

const peppers = (count: number) =>
  k.pieces('#5c9630', count, 185, (shade) => k.box(27, 15, 4, shade)).gloss(2, 0.4);

const stew = k.group(k.disc(228, '#e8821c'), k.sauce(PULP, 216), peppers(26));

const folded = k.group(
  k.sauce('#e65e24', 230),
  k
    .curds(192, '#fbbd3a', 21)
    .mottle('#fff0c8', 40, 0.2, 0.9)
    .mottle('#f0782a', 52, 0.5, 0.7)
    .mottle('#dc4420', 34, 0.32, 0.85),
  k.chunks('#d63c1a', 30, 195, 12).rough(12, 0.4).wet(14, 0.5),
  peppers(22),
);

const garnish = k.group(k.choppedHerbs(40, 170), k.chilliFlakes(40, 170));

/** The two-handled copper pan in which menemen comes to a Turkish table. */
const sahan = (...contents: k.Part[]) =>
  k.group(
    k
      .group(
        k.ring(2, 238, k.line('M0-58C84-70 84 70 0 58', '#d2a23e', 17)).turn(-20),
        k.disc(252, COPPER),
      )
      .puff(3)
      .gloss(3)
      .shadow(14),
    k.ring(56, 242, k.disc(4, '#7a381850')),
    k.well(232, '#c9c4ba', contents),
  );

const longPepper = k
  .group(
    k.line('M-128 0Q-152-2-162-22', '#4a7a2a', 8),
    k
      .shape(
        'M-126-20C-30-34 60 10 160-24C100 36-30 20-126 20Q-138 0-126-20Z',
        k.linear('#a5cc52', '#55962e'),
      )
      .gloss(5),
  )
  .shadow(6);

const grater = k
  .group(
    k.line('M150-50H240Q262 0 240 50H150', '#33302f', 20),
    k.box(340, 170, 14, k.STEEL).puff(3),
    k.grid(8, 4, 38, 36, k.group(k.oval(11, 8, '#4a4440'), k.arc(11, 100, 260, '#ffffff', 2.5))),
  )
  .shadow(14);

export const dish = k.group(
  k.table('blue'),
  k.cloth('red').at(-240, 130, -16),
  sahan(folded, garnish),
  k.bread(0.15, 'country').at(395, 165, -50, 0.8),
  k.bread(0.15, 'country').at(325, 275, -20, 0.8),
  k.tomato().at(-375, -210),
  longPepper.at(350, -265, 25),
);

export const steps = [
  k.group(
    k.planks('pale'),
    k.bowl('teal', k.sauce('#ec5a38', 190), k.specks('#f7cf6a', 60, 170, 3.4)),
    grater.at(70, -40, -25),
    k.group(k.blob(72, '#e8502cb0', 0.25), k.tomato().size(1.05)).at(30, -25),
    k.tomatoSlice().at(-345, 130),
    k.tomato().at(-365, -30),
  ),
  k.group(
    k.hob('medium', 'butter'),
    k.pan(k.oil(200), peppers(100)),
    k.woodenSpoon().at(105, 85, 30),
    longPepper.at(-380, -90, -70, 0.9),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.pan(stew, k.line('M-140 60Q-40 50 70-40', '#42241a', 34).blur(3), k.bubbles(26, 190, 10)),
    k.woodenSpoon(k.sauce(PULP, 32)).at(105, -75, -42),
    k.pinchBowl('white', '#b8280f').at(-375, -170, 0, 0.8),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.pan(
      stew,
      k
        .group(
          k.line('M-150 30C-140-120 90-170 130-40M-70 130C-10 160 110 120 100 40', '#fdf0d0', 36),
          k.line('M-130 70C-150-60 30-140 80-50C110 20 0 90-40 20Q-50-20 0-20', k.LIQUIDS.egg, 40),
        )
        .mottle(PULP, 34, 0.22, 0.8)
        .rough(26, 0.4)
        .puff(5, '#c2400e')
        .wet(26, 0.6)
        .blur(1),
    ),
    k.spatula().at(120, 105, 32),
    k.shells().at(-380, -165, 60, 0.75),
  ),
  k.group(
    k.planks('oak'),
    k.pan(folded, garnish).turn(-10),
    k.bread(0.15, 'country').at(255, 175, -40, 0.85),
    k.parsleySprig().at(-350, 130, -65),
    k.smallBowl('white', k.choppedHerbs(70, 70).size(2.2)).at(-360, -150),
  ),
];
