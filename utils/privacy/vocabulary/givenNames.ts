import { wordSet } from '@/utils/text/vocabulary/lists';
import { wordGroups } from './groups';

/** Forms of one given name, parted by `/`. A customer saved under one is often called by another. */
export const NAME_FORMS = wordGroups(`
	abigail/abby albert/al/bert alexander/alexandra/alex/sasha alfred/fred amanda/mandy andrew/andy/drew angela/angie
	anthony/tony antonio/tony arthur/art barbara/barb benjamin/ben/benny bernard/bernadette/bernie beverly/bev
	bradley/brad catherine/katherine/kathryn/kathleen/cathy/kathy/kate/katie/kat charles/charlie/chuck
	christopher/christine/christina/chris cynthia/cindy daniel/dan/danny david/dave deborah/debra/deb/debbie
	dennis/denny donald/don/donnie dorothy/dottie douglas/doug edward/eduardo/ed/eddie/ted eleanor/ellie/nora
	elizabeth/liz/beth/betty/betsy/libby eugene/gene francis/francisco/frank/paco frederick/fred/freddie
	gabriel/gabriela/gabe/gabby gerald/jerry/gerry gregory/greg guadalupe/lupe harold/harry/hal henry/hank jacob/jake
	jacqueline/jackie james/jim/jimmy/jamie jeffrey/geoffrey/jeff/geoff jennifer/jen/jenny jessica/jess john/jack/johnny
	jonathan/jon joseph/joe/joey joshua/josh judith/judy kenneth/ken/kenny kimberly/kim lawrence/larry
	leonard/len/lenny/leo louis/lou margaret/maggie/meg/peggy/marge matthew/matt melissa/missy/mel
	michael/mike/mikey/mick nathaniel/nathan/nate nicholas/nick nicole/nikki pamela/pam patricia/patrick/pat/patty/trish
	peter/pete philip/phillip/phil raymond/ray rebecca/becky/becca richard/rich/rick/ricky/dick
	robert/rob/bob/bobby/robbie ronald/ron/ronnie russell/russ samuel/samantha/sam/sammy sandra/sandy sean/shawn/shaun
	siobhan/shivon stanley/stan stephanie/steph stephen/steven/steve susan/suzanne/sue/susie
	terrence/teresa/theresa/terry theodore/theo/ted/teddy thomas/tom/tommy timothy/tim valerie/val victoria/vicky/tori
	vincent/vince/vinny virginia/ginny walter/walt/wally william/will/bill/billy/willie/liam zachary/zach/zack
`);

/** Parts of a name that are saved abbreviated and spoken in full. */
export const NAME_ABBREVIATIONS = wordGroups('jr/junior sr/senior st/saint');

/** Other common given names, by which people who are not saved are noticed. */
export const GIVEN_NAMES = wordSet(`
	aaron adam adrian ahmed aisha alan alberto alejandro alexis ali alice alicia alison allen allison alyssa amber amir
	amit amy ana andre andrea andres anita ann anna anne annette annie april arnold ashley audrey barry bernice beth
	bethany blake bonnie brandon brenda brent brett brian brianna bridget brittany brooke bruce bryan caleb calvin
	cameron carl carla carlos carmen carol caroline carolyn carrie casey cesar chad charlene charlotte chelsea cheryl
	chloe claire clara clarence claudia clifford clyde cody colin colleen connie connor corey courtney craig curtis dale
	dana danielle darlene darnell darrell darren dawn dean deepak denise derek derrick devin diana diane diego dolores
	dominic donna doris duane dustin dwayne dylan earl edgar edith edna eileen elaine elena ellen emily emma enrique
	eric erica erik erin ernest esther ethan ethel eva evan evelyn fatima felix fernando florence floyd frances gail
	gary george gina gladys glen glenn gloria gordon grace grant gwen hannah hassan heather hector heidi helen herbert
	holly howard hugo ian irene isaac isabel ivan jamal jan jane janet janice jared jasmine jason javier jay jean jeanne
	jenna jeremy jerome jesse jesus jill joan joann joanne joel jordan jorge jose joyce juan juanita julia julian julie
	julio june justin kara karen karl kayla keisha keith kelly kendra kevin kristen kristin kurt kyle latoya laura
	lauren laurie leah lee leon leroy leslie lillian linda lindsay lisa lloyd logan lois loretta lori lorraine louise
	lucas lucia lucy luis luke lydia lynn manuel marc marcia marco marcus marcy maria marie marilyn mario marion marisol
	marjorie mark marlene marsha martha martin mary maureen maya megan mei melanie melinda melvin michele michelle
	miguel mildred miriam mitch mohammed molly monica muhammad nancy naomi natalie natasha neil nina noah norma norman
	olga oliver olivia omar oscar owen pablo paul paula pedro phyllis priya rachel rafael raj ralph ramon randall randy
	raul ravi regina renee rhonda ricardo rita roberta roberto robin rodney roger rosa rose rosemary ross roy ruben ruth
	ryan sally sanjay sara sarah scott sergio seth shane shannon sharon sheila shelly sherry shirley sofia sonia sophia
	stacey stacy stella stuart sylvia tamara tammy tanya tara tasha thelma tiffany tina todd tonya tracy travis trevor
	troy tyler tyrone vanessa vera veronica victor vivian wanda warren wayne wei wendy wesley yolanda yvonne zoe
`);

/** Usually names, but occasionally job words: "brad nails", "herb garden". */
export const NAME_HOMOGRAPHS = wordSet(`
	aspen barb basil brad cam chuck coral crystal dahlia ebony gene ginger heath herb jade jimmy lance marsh matt misty
	nick poppy rosemary ruby scarlet sienna spike tuck
`);
