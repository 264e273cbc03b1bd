import type { LabelWeights } from './sceneLabels';

interface ImageNetGroup {
  /** How a class's probability is divided among the labels. A total below 1 marks weak evidence. */
  shares: LabelWeights;
  /** Indexes of the classifier's output (1 is "tench"), with inclusive ranges. */
  classes: string;
}

/** ImageNet classes, grouped by the kind of photograph in which they are the main subject. */
export const IMAGENET_GROUPS: Record<string, ImageNetGroup> = {
  wildAnimals: {
    shares: { wildlife: 1 },
    classes: '1 3-25 34-38 40 44 46 49-51 53-69 81-87 89-108 128-151 270-281 287-300 332 335-338 341-398',
  },
  smallAnimals: {
    shares: { wildlife: 0.6, macro: 0.4 },
    classes: '26-33 39 41-43 45 47 48 109 116 119-122 126 328-330',
  },
  tameOrWildAnimals: { shares: { wildlife: 0.6, pet: 0.4 }, classes: '2 88 331 340' },
  pets: { shares: { pet: 1 }, classes: '152-269 282-286 333 334 339' },
  invertebrates: { shares: { macro: 1 }, classes: '70-80 114 115 117 127 301-327 816' },
  flowersAndFungi: { shares: { macro: 1 }, classes: '947 948 986 987 989-998' },
  smallDetails: {
    shares: { macro: 0.6 },
    classes: '111-113 118 489 585 600 645 678 680 713 724 739 750 773 784 856 884 972',
  },
  produce: { shares: { food: 0.75, macro: 0.25 }, classes: '937-944 946 949-953 955 958 988 999' },
  flowerLikeProduce: { shares: { food: 0.5, macro: 0.5 }, classes: '945 954 956 957' },
  dishes: { shares: { food: 1 }, classes: '924-936 960-970' },
  kitchenware: {
    shares: { food: 0.7 },
    classes:
      '123-125 416 441 442 468 470 500 505 506 510 522 533 545 568 573 583 619 660 667 726 767 774 810 814 829 850 869 892 908 910 911',
  },
  scenery: { shares: { landscape: 1 }, classes: '959 971 973 975-981 985' },
  outdoorObjects: {
    shares: { landscape: 0.7 },
    classes: '411 418 461 473 650 673 704 808 826 913 914 974',
  },
  structuresInScenery: {
    shares: { landscape: 0.5, architecture: 0.5 },
    classes: '426 438 450 501 526 537 563 581 717 719 756 854 901 916',
  },
  buildings: {
    shares: { architecture: 1 },
    classes: '407 422 443 484 498 499 539 625 664 669 683 688 699 707 728 744 822 833 840 859 874 885 889',
  },
  buildingDetails: {
    shares: { architecture: 0.6 },
    classes: '410 425 455 518 558 565 577 661 709 763 790 800 832 836 858 861 864 878 893 905 906 920 921',
  },
  vehicles: {
    shares: { vehicle: 1 },
    classes:
      '404-406 408 409 437 467 469 476 480 485 511 512 536 548 555 556 562 566 570 576 582 587 596 610 626 628 629 655 657 662 666 671 676 686 695 706 718 735 752 758 780 804 813 818 821 830 848 857 865 867 868 875 896',
  },
  boatsAndCarts: {
    shares: { vehicle: 0.6, landscape: 0.3 },
    classes: '604 613 691 725 781 815 834 872 909 915',
  },
  sportVehicles: { shares: { sport: 0.6, vehicle: 0.4 }, classes: '445 672 702 803 871 881' },
  motorsport: { shares: { vehicle: 0.75, sport: 0.25 }, classes: '519 574' },
  sports: {
    shares: { sport: 1 },
    classes:
      '417 423 430 431 434 451 457 523 538 544 561 575 603 616 694 703 723 747 748 753 769 771 782 796 806 853 891 982',
  },
  swimwear: { shares: { portrait: 0.5, sport: 0.5 }, classes: '446 611 639 640 802 843 844 984' },
  clothingAndAccessories: {
    shares: { portrait: 0.9 },
    classes:
      '400 401 412 440 444 452 453 458 460 466 475 502 516 530 553 569 579 586 590 602 609 615 618 630 653 656 668 679 690 698 716 736 776 786 794 797 809 824 825 835 837-839 842 870 888 904 907 983',
  },
  heldObjects: {
    shares: { portrait: 0.5 },
    classes:
      '402 403 415 420 421 432 433 448 487 488 514 517 547 552 559 567 571 594 644 651 684 700 760 777 820 876 880 890',
  },
};
