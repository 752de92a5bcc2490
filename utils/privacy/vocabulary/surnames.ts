import { wordSet } from '@/utils/text/vocabulary/lists';

/** Prefixes and suffixes that mark an unlisted word as a surname. */
export const SURNAME_PATTERN =
	/^mc[a-z]{3}|^[a-z]{3,}(?:son|sen|ski|sky|wicz|czyk|vich|enko|berg|stein|baum|strom|quist|meyer|meier|poulos|akis|elli|etti|ucci|ez|mann)$/;

/** Common US surnames, by which people who are not saved are detected. */
export const SURNAMES = wordSet(`
	abbott acosta adams adkins aguilar ahmed alexander allen alvarado andrews arnold atkins austin avila ayala bailey
	baker ballard banks barker barnes barnett barrett barton bates bauer beck becker bell bennett berger bishop black
	blair bowen bowers bowman boyd boyle bradley brady brennan brewer briggs brock brooks brown bryant buchanan burgess
	burke burnett burns burton butler byrd byrne cabrera cain caldwell callahan campbell campos cannon carey carr
	carroll carter castillo castro chambers chan chandler chang chapman chen cho choi chung clark clarke cobb cochran
	cohen cole coleman collier collins conner contreras conway cook cooper costa cox crawford cruz cummings cunningham
	curry dalton daniels davenport davis delgado diaz dixon donovan doyle drake duffy duncan dunn duran edwards elliott
	ellis espinoza estrada evans farrell feldman figueroa fischer fisher fitzgerald fitzpatrick fleming fletcher flores
	flynn foley ford foster fowler fox franklin frazier freeman friedman fuentes fuller gallagher garcia gardner garner
	garrett garza gibbs gilbert goodwin graham graves gray green greene griffin griffith gross guerrero gupta guzman
	hall hamilton hammond hampton hardy harmon harper harrington harris hart hartman harvey hawkins hayes haynes herrera
	hicks higgins hill hines hodges hoffman hogan holland holloway holmes holt hopkins horton howell huang hubbard
	hughes hunt ingram jacobs jenkins jennings johnston jones kaplan kaufman keller kelley kennedy khan king klein
	knight koch kramer kumar lambert lane le leblanc levine levy lewis li lin lindsey liu lowery lynch lyons mack
	maldonado malone mann manning marino marsh marshall mathews matthews maxwell medina mejia mendoza meyer meyers
	miller mills miranda mitchell molina montgomery moody moore morales moran moreno morgan morris morton mueller
	mullins munoz murphy murray myers nakamura nash navarro neal newman newton nguyen nichols nolan norris norton novak
	obrien ochoa oconnell oconnor odonnell okafor oneal oneil oneill ortega ortiz osborne owens pacheco padilla palmer
	parker parks parsons patel patton pena perkins perry peters pham pierce porter potter powell powers pratt quinn
	ramos ramsey reddy reed reese reeves reid reilly reyes reynolds rhodes rice richards riley rios rivas rivera robbins
	roberts rodgers rogers rojas romano romero rossi roth rowe ruiz russo salazar sanders sandoval santana santiago
	santos saunders schaefer schmidt schneider schroeder schultz schwartz serrano shah shapiro sharma shelton sherman
	silva simmons simon sims singh smith snyder solis soto spencer steele stephens stevens stewart stokes stone
	strickland sullivan sutton sweeney tanaka tate taylor thornton torres townsend tran trujillo tucker turner underwood
	vargas vaughn vega wade wagner walker wallace walsh walters walton wang ward warner washington watkins weaver webb
	weber webster weiss welch wells wheeler whitaker white wilcox wilkins williams willis wolfe wong wood woods wright
	wu yang yates yoder young zhang zimmerman
`);
